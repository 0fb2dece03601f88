import { createCertificate } from '@certleaf/domain';

import { evaluateDefaultCheck } from '../../../support/checkResults.js';
import { START_MS } from '../../../support/probeResults.js';

/** Returns a record whose checks gave probeResults; null stands for no check. */
export function createRecordAfter(...probeResults) {
  let certificate = createCertificate(
    { id: 'id', host: 'example.org' },
    START_MS,
  );
  for (const probeResult of probeResults.filter(Boolean)) {
    ({ certificate } = evaluateDefaultCheck(
      certificate,
      probeResult,
      START_MS,
    ));
  }
  return certificate;
}
