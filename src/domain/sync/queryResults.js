import { isSameJson } from '../equality.js';

/** The JSON length of all cached responses together. */
export const MAX_QUERY_CACHE_LENGTH = 400_000;

export function getQueryId(functionName, request) {
  return `${functionName}:${JSON.stringify(request)}`;
}

/** Caches the response of a read; the oldest responses are evicted. */
export function upsertQueryResult(
  data,
  { functionName, request, response },
  nowMs,
) {
  const id = getQueryId(functionName, request);
  const certificateId = request.certificateId ?? null;
  const knownResult = data.queryResults.find(
    queryResult => queryResult.id === id,
  );
  const isCertificateDeleted =
    certificateId !== null &&
    !data.certificates.some(certificate => certificate.id === certificateId);
  if (isCertificateDeleted) {
    return data;
  }

  const jsonLength = JSON.stringify(response).length;
  const queryResults = [
    isSameJson(knownResult?.response, response)
      ? { ...knownResult, storedAt: nowMs }
      : { id, certificateId, response, jsonLength, storedAt: nowMs },
  ];
  const otherResults = data.queryResults
    .filter(queryResult => queryResult !== knownResult)
    .sort((left, right) => right.storedAt - left.storedAt);
  let totalLength = jsonLength;
  for (const queryResult of otherResults) {
    totalLength += queryResult.jsonLength;
    if (totalLength > MAX_QUERY_CACHE_LENGTH) {
      break;
    }
    queryResults.push(queryResult);
  }
  return { ...data, queryResults };
}
