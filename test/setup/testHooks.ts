import { cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState } from 'react-native';

import { runCleanups } from '../cleanups';

configure({ asyncUtilTimeout: 10_000 });

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

beforeEach(() => {
  AppState.currentState = 'active';
  // Responses and socket events arrive at any time, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  cleanup();
  await runCleanups();
  expect(consoleMessages.splice(0)).toEqual([]);
});
