import { RequestError } from './RequestError';

interface TaskQueueOptions {
  concurrency: number;
  maxWaitingCount: number;
  /** Covers waiting and running together. */
  timeoutMs: number;
}

/** Runs a bounded number of tasks at once, in order of arrival. */
export class TaskQueue {
  private runningCount = 0;
  private readonly waitingTasks = new Set<() => void>();

  constructor(private readonly options: TaskQueueOptions) {}

  /**
   * `task` must reject when its signal reports the timeout. `cancelSignal` removes only a waiting
   * task, because stopping a running one costs a worker restart.
   */
  async run<Value>(
    task: (timeoutSignal: AbortSignal) => Promise<Value>,
    cancelSignal: AbortSignal,
  ): Promise<Value> {
    const timeoutSignal = AbortSignal.timeout(this.options.timeoutMs);
    await this.acquireSlot(AbortSignal.any([timeoutSignal, cancelSignal]));
    try {
      return await task(timeoutSignal);
    } catch (error) {
      throw timeoutSignal.aborted ? new RequestError('timeout') : error;
    } finally {
      this.releaseSlot();
    }
  }

  private async acquireSlot(signal: AbortSignal): Promise<void> {
    if (this.runningCount < this.options.concurrency) {
      this.runningCount += 1;
      return;
    }
    if (this.waitingTasks.size >= this.options.maxWaitingCount) {
      throw new RequestError('overloaded');
    }
    await new Promise<void>((startTask, reject) => {
      this.waitingTasks.add(startTask);
      signal.addEventListener('abort', () => {
        this.waitingTasks.delete(startTask);
        reject(new RequestError('timeout'));
      });
    });
  }

  /** Passes the slot to the task that has waited longest, if there is one. */
  private releaseSlot(): void {
    const [startTask] = this.waitingTasks;
    if (startTask === undefined) {
      this.runningCount -= 1;
      return;
    }
    this.waitingTasks.delete(startTask);
    startTask();
  }
}
