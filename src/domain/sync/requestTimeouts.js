import { LIMITS, SECOND_MS } from '@certleaf/domain';

// Covers a cold start of the function on a slow network.
export const DEFAULT_TIMEOUT_MS = 18 * SECOND_MS;
const CHECK_TIMEOUT_MS = LIMITS.checkTimeoutMs + 12 * SECOND_MS;
// The function waits for a mail server, a webhook or a store.
const OUTBOUND_TIMEOUT_MS = 45 * SECOND_MS;

const TIMEOUT_MS_BY_FUNCTION = {
  addCertificate: CHECK_TIMEOUT_MS,
  checkNow: CHECK_TIMEOUT_MS,
  markRenewed: CHECK_TIMEOUT_MS,
  recheckRenewal: CHECK_TIMEOUT_MS,
  updateEndpoint: CHECK_TIMEOUT_MS,
  addEmail: OUTBOUND_TIMEOUT_MS,
  changeEmailAddress: OUTBOUND_TIMEOUT_MS,
  sendTestEmail: OUTBOUND_TIMEOUT_MS,
  sendTestWebhook: OUTBOUND_TIMEOUT_MS,
  sendVerificationCode: OUTBOUND_TIMEOUT_MS,
  verifyPurchase: OUTBOUND_TIMEOUT_MS,
  // The backend finishes a longer transfer without the app.
  transferInstallation: 60 * SECOND_MS,
  // The function itself times out after 540 s.
  deleteCloudData: 550 * SECOND_MS,
};

const MS_PER_RECORD = 100;
const MAX_RECORDS_TIME_MS = 50 * SECOND_MS;

/** Returns the timeout of a call, which grows with the records that it transfers. */
export function getTimeoutMs(functionName, request, responseRecordCount = 0) {
  const requestRecords =
    request.entries ?? request.certificateIds ?? request.eventIds ?? [];
  const recordsTimeMs =
    (requestRecords.length + responseRecordCount) * MS_PER_RECORD;
  return (
    (TIMEOUT_MS_BY_FUNCTION[functionName] ?? DEFAULT_TIMEOUT_MS) +
    Math.min(recordsTimeMs, MAX_RECORDS_TIME_MS)
  );
}
