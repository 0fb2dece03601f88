import {
  createCertificate,
  DEFAULT_SETTINGS,
  evaluateCheck,
} from '@certleaf/domain';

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
  return evaluateCheck({
    certificate,
    probeResult,
    settings: DEFAULT_SETTINGS,
    proOwned: false,
    nowMs: START_MS,
  }).certificate;
}
