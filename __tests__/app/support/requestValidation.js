import { REQUEST_SCHEMA_BY_FUNCTION } from '@certleaf/domain';

const validationErrors = [];

/** Throws if the backend would reject request, and records the error. */
export function assertValidRequest(functionName, request) {
  const { error } = REQUEST_SCHEMA_BY_FUNCTION[functionName].safeParse(request);
  if (error) {
    validationErrors.push(
      new Error(`Invalid request of ${functionName}: ${error.message}`),
    );
    throw validationErrors.at(-1);
  }
}

/** Throws the first error that was recorded since the previous call. */
export function assertNoInvalidRequests() {
  const [firstError] = validationErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
}
