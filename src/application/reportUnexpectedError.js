/** An error with a reason is an expected request error; any other is a defect. */
export function reportUnexpectedError({ crashReporter }, error) {
  if (!error.reason) {
    crashReporter.reportError(error);
  }
}
