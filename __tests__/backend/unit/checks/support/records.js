import { createCertificate } from '@certleaf/domain';

import { evaluateDefaultCheck } from '../../../support/checkResults.js';
import { START_MS } from '../../../support/probeResults.js';

/** Returns a record whose last check gave probeResult; a new one for null. */
export function createRecordAfter(probeResult) {
  const certificate = createCertificate(
    { id: 'id', host: 'example.org' },
    START_MS,
  );
  if (probeResult === null) {
    return certificate;
  }
  return evaluateDefaultCheck(certificate, probeResult, START_MS).certificate;
}
