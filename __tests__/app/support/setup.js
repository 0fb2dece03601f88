/* eslint-env jest */
import { configure } from '@testing-library/react-native';

import { assertNoInvalidRequests } from './requestValidation.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// The preset's mock would record each of React's calls, several per component.
performance.now = Date.now;

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  jest.useRealTimers();
});

// The app catches the error of an invalid request, so the test is failed here.
afterEach(assertNoInvalidRequests);
