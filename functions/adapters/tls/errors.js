/** A fault of the checked endpoint, as opposed to a fault of the checker. */
export class EndpointError extends Error {
  constructor(failureReason, { finding = null, cause } = {}) {
    super(`check failed with failureReason ${failureReason}`, { cause });
    this.name = 'EndpointError';
    this.failureReason = failureReason;
    this.findings = finding === null ? [] : [finding];
  }
}
