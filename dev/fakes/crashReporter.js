/** Records each reported error in reportedErrors and passes it to onError. */
export function createFakeCrashReporter({ onError } = {}) {
  const reportedErrors = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
      onError?.(error);
    },
  };
}
