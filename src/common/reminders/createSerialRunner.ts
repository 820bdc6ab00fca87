/**
 * Returns `runSerially`, which starts a task when the running one has finished. A task that is
 * still waiting is replaced by a newer one. Tasks must not reject.
 */
export function createSerialRunner(): (task: () => Promise<void>) => void {
  let queue = Promise.resolve();
  let latestTaskNumber = 0;

  return (task) => {
    latestTaskNumber += 1;
    const taskNumber = latestTaskNumber;
    queue = queue.then(() => (taskNumber === latestTaskNumber ? task() : undefined));
  };
}
