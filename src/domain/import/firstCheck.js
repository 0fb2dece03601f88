const PROBLEM_STATUSES = ['expired', 'invalid', 'error'];

/** Returns whether the result of an add or import must warn about certificate. */
export function hasProblem(certificate) {
  return PROBLEM_STATUSES.includes(certificate.status);
}
