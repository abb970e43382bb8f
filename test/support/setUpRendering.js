import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock').bottomSheetMock);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

const consoleProblems = [];

function recordConsoleProblem(...values) {
  consoleProblems.push(format(...values));
}

beforeEach(() => {
  // Services and timers update the store on their own, as on a phone, so React must not require
  // act() around every update. Testing Library still wraps its own events in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleProblem);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleProblem);
});

afterEach(() => {
  const messages = new Set(consoleProblems.splice(0));
  if (messages.size > 0) {
    throw new Error(`The test logged warnings or errors:\n${[...messages].join('\n')}`);
  }
});
