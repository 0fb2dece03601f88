import { LIMITS, MINUTE_MS, RequestError } from '@certleaf/domain';

const ON_DEMAND_LIMIT = {
  maxCallCount: LIMITS.maxOnDemandCallsPerMinute,
  windowMs: MINUTE_MS,
};

export function assertAuthenticated(installationId) {
  if (!installationId) {
    throw new RequestError(
      'unauthenticated',
      'unauthenticated',
      'The request has no valid ID token.',
    );
  }
}

export function parseRequest(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  const message = `${field || 'request'}: ${issue.message}`;
  throw issue.code === 'too_big'
    ? new RequestError('invalid-argument', 'limitExceeded', message, {
        field,
        limit: issue.maximum,
      })
    : new RequestError('invalid-argument', 'invalidRequest', message, {
        field,
      });
}

export async function assertProOwned(adapters, installationId) {
  const installation =
    await adapters.installations.getInstallation(installationId);
  if (!installation?.proOwned) {
    throw new RequestError(
      'permission-denied',
      'proRequired',
      'This function requires PRO.',
    );
  }
}

export async function assertWithinRateLimit(adapters, installationId) {
  const isCounted = await adapters.rateLimits.tryCountCall(
    installationId,
    ON_DEMAND_LIMIT,
    adapters.clock.getNowMs(),
  );
  if (!isCounted) {
    const limit = ON_DEMAND_LIMIT.maxCallCount;
    throw new RequestError(
      'resource-exhausted',
      'rateLimited',
      `At most ${limit} checks and test messages are allowed per minute.`,
      { limit },
    );
  }
}
