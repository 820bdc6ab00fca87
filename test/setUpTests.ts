import logger from '@nozbe/watermelondb/utils/common/logger';
import * as fc from 'fast-check';
import { format } from 'node:util';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });
logger.silence();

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
