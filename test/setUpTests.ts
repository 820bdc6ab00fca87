import logger from '@nozbe/watermelondb/utils/common/logger';
import * as fc from 'fast-check';
import { format } from 'node:util';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });
logger.silence();

// WatermelonDB leaves a 1500 ms timeout for each queued write, and Jest gives a worker 500 ms to
// exit. An unreferenced timeout still fires, but does not keep the worker alive.
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => nodeSetTimeout(...parameters).unref();

// A test fails when it logs a warning or an error.
const loggedMessages = new Set();
const recordMessage = (...values) => loggedMessages.add(format(...values));

beforeEach(() => {
  loggedMessages.clear();
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  if (loggedMessages.size > 0) {
    throw new Error(`Unexpected console output:\n${[...loggedMessages].join('\n')}`);
  }
});
