import { LIMITS, RequestError } from '@certleaf/domain';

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
  const { data: request, error } = schema.safeParse(data ?? {});
  if (!error) {
    return request;
  }
  const [issue] = error.issues;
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

/** A request with many ids writes many records, so it counts as several calls. */
function getCallCount({ certificateIds, eventIds }) {
  const idCount = (certificateIds ?? eventIds ?? []).length;
  return Math.max(1, Math.ceil(idCount / LIMITS.idCountPerCall));
}

/** limitName is a key of LIMITS.maxCallsPerMinute. */
export async function assertWithinRateLimit(
  adapters,
  installationId,
  limitName,
  request,
) {
  const maxCallCount = LIMITS.maxCallsPerMinute[limitName];
  const isCounted = await adapters.rateLimits.tryCountCalls(
    installationId,
    { limitName, callCount: getCallCount(request), maxCallCount },
    adapters.clock.getNowMs(),
  );
  if (!isCounted) {
    throw new RequestError(
      'resource-exhausted',
      'rateLimited',
      `The ${limitName} limit is ${maxCallCount} calls per minute.`,
      { limit: maxCallCount },
    );
  }
}
