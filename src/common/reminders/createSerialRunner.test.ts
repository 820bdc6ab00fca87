import { setImmediate as waitForPromises } from 'node:timers/promises';

import { createSerialRunner } from './createSerialRunner';

async function startBlockedRunner() {
  const runSerially = createSerialRunner();
  let finishTask;
  runSerially(() => new Promise((resolve) => (finishTask = resolve)));
  await waitForPromises();
  return { runSerially, finishTask };
}

test('does not start a task while another is running', async () => {
  const { runSerially } = await startBlockedRunner();
  const task = jest.fn();

  runSerially(task);
  await waitForPromises();

  expect(task).not.toHaveBeenCalled();
});

test('runs only the newest of the waiting tasks', async () => {
  const { runSerially, finishTask } = await startBlockedRunner();
  const startedTasks = [];

  runSerially(async () => startedTasks.push('older'));
  runSerially(async () => startedTasks.push('newer'));
  finishTask();
  await waitForPromises();

  expect(startedTasks).toEqual(['newer']);
});
