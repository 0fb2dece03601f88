/** A fault of the checked endpoint, as opposed to a fault of the checker. */
export class EndpointError extends Error {
  constructor(failureReason, { finding = null, cause } = {}) {
    super(`check failed with failureReason ${failureReason}`, { cause });
    this.name = 'EndpointError';
    this.failureReason = failureReason;
    this.findings = finding === null ? [] : [finding];
  }
}

/** The checker cannot reach address, which says nothing about the endpoint. */
export class NoIpv6RouteError extends Error {
  constructor(address, options) {
    super(`the checker has no route to ${address}`, options);
    this.name = 'NoIpv6RouteError';
  }
}

export function createCancelledError() {
  return Object.assign(new Error('isCancelled() stopped the check'), {
    code: 'cancelled',
  });
}
