/* eslint-env jest */
import { configure } from '@testing-library/react-native';

import { assertNoInvalidRequests } from './requestValidation.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  jest.useRealTimers();
});

// The app catches the error of an invalid request, so the test is failed here.
afterEach(assertNoInvalidRequests);
