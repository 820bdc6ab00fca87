import { setTimeout } from 'node:timers/promises';

import { TaskQueue } from './TaskQueue';

const NEVER_ABORTED = new AbortController().signal;

const createQueue = (options) =>
  new TaskQueue({ concurrency: 1, maxWaitingCount: 1, timeoutMs: 30_000, ...options });

/** Occupies a slot until the returned function is called. */
function occupySlot(queue) {
  let finishTask;
  const completion = new Promise((resolve) => (finishTask = resolve));
  queue.run(() => completion, NEVER_ABORTED);
  return finishTask;
}

test('does not start a task while every slot is in use', async () => {
  const queue = createQueue();
  const task = jest.fn();
  occupySlot(queue);

  queue.run(task, NEVER_ABORTED).catch(() => {});
  await setTimeout();

  expect(task).not.toHaveBeenCalled();
});

test('starts waiting tasks in order of arrival', async () => {
  const queue = createQueue({ maxWaitingCount: 2 });
  const finishTask = occupySlot(queue);
  const startedNames = [];
  const results = ['first', 'second'].map((name) =>
    queue.run(async () => startedNames.push(name), NEVER_ABORTED),
  );

  finishTask();
  await Promise.all(results);

  expect(startedNames).toEqual(['first', 'second']);
});

test('refuses a task when the queue is full', async () => {
  const queue = createQueue({ maxWaitingCount: 0 });
  occupySlot(queue);

  await expect(queue.run(jest.fn(), NEVER_ABORTED)).rejects.toMatchObject({ code: 'overloaded' });
});

test('releases the slot of a failed task', async () => {
  const queue = createQueue({ maxWaitingCount: 0 });
  await queue.run(() => Promise.reject(new Error('failed')), NEVER_ABORTED).catch(() => {});

  await expect(queue.run(async () => 'done', NEVER_ABORTED)).resolves.toBe('done');
});

test('removes a cancelled task from the queue', async () => {
  const queue = createQueue();
  const finishTask = occupySlot(queue);
  const controller = new AbortController();
  queue.run(jest.fn(), controller.signal).catch(() => {});

  controller.abort();
  const result = queue.run(async () => 'done', NEVER_ABORTED);
  finishTask();

  await expect(result).resolves.toBe('done');
});

test('times out a waiting task', async () => {
  const queue = createQueue({ timeoutMs: 10 });
  occupySlot(queue);

  await expect(queue.run(jest.fn(), NEVER_ABORTED)).rejects.toMatchObject({ code: 'timeout' });
});

test('times out a running task', async () => {
  const queue = createQueue({ timeoutMs: 10 });

  const result = queue.run((signal) => setTimeout(30_000, null, { signal }), NEVER_ABORTED);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
