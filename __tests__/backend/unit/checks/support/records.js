import {
  createCertificate,
  DEFAULT_SETTINGS,
  evaluateCheck,
} from '@certleaf/domain';

import { START_MS } from '../../../support/probeResults.js';

/** Returns a record whose checks gave probeResults; null stands for no check. */
export function createRecordAfter(...probeResults) {
  let certificate = createCertificate(
    { id: 'id', host: 'example.org' },
    START_MS,
  );
  for (const probeResult of probeResults.filter(Boolean)) {
    ({ certificate } = evaluateCheck({
      certificate,
      probeResult,
      settings: DEFAULT_SETTINGS,
      proOwned: false,
      nowMs: START_MS,
    }));
  }
  return certificate;
}
