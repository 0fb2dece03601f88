/* eslint-env jest */
import { REQUEST_SCHEMA_BY_FUNCTION } from '@certleaf/domain';

const validationErrors = [];

// The app catches the error of a failed call, so the test is failed here.
afterEach(() => {
  const [firstError] = validationErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});

/** Throws, and fails the running test, if the backend would reject request. */
export function assertValidRequest(functionName, request) {
  const { error } = REQUEST_SCHEMA_BY_FUNCTION[functionName].safeParse(request);
  if (error) {
    validationErrors.push(
      new Error(`Invalid request of ${functionName}: ${error.message}`),
    );
    throw validationErrors.at(-1);
  }
}
