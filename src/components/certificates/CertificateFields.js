import { formatUtcDateTime } from '@certleaf/domain';

import {
  formatFingerprint,
  formatHexBytes,
  formatPublicKey,
  formatSerial,
} from '../../domain/format.js';
import { CopyableField } from '../ui/CopyableField.js';
import { formatDateTime } from '../../domain/localTimes.js';

/** The fields that a Snapshot and a ChainItem have in common, for a FieldList. */
export function CertificateFields({ item }) {
  return (
    <>
      <CopyableField
        name="Valid from"
        value={formatDateTime(item.notBefore)}
        copiedValue={formatUtcDateTime(item.notBefore)}
      />
      <CopyableField
        name="Valid until"
        value={formatDateTime(item.notAfter)}
        copiedValue={formatUtcDateTime(item.notAfter)}
      />
      <CopyableField name="Public key" value={formatPublicKey(item)} />
      <CopyableField name="Signature" value={item.signatureAlgorithm} />
      <CopyableField
        name="Serial number"
        value={formatSerial(item.serial)}
        copiedValue={formatHexBytes(item.serial)}
        isMonospace
        isStacked
      />
      <CopyableField
        name="SHA-256 fingerprint"
        value={formatFingerprint(item.sha256)}
        copiedValue={formatHexBytes(item.sha256)}
        isMonospace
        isStacked
      />
    </>
  );
}
