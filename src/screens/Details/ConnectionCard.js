import { getStartTlsProtocol } from '@certleaf/domain';

import { Card } from '../../components/ui/Card.js';
import { CopyableField, FieldList } from '../../components/ui/CopyableField.js';
import { getAddressBadge } from '../../domain/certificates/detailsView.js';
import { formatTlsVersion, joinParts } from '../../domain/format.js';
import { BadgeLine } from './BadgeLine.js';

export function ConnectionCard({ certificateView, snapshot }) {
  if (!snapshot && certificateView.addresses.length === 0) {
    return null;
  }
  return (
    <Card title="Connection">
      {snapshot && (
        <FieldList>
          <CopyableField
            name="Protocol"
            value={joinParts([
              formatTlsVersion(snapshot.tlsVersion),
              getStartTlsProtocol(certificateView.port) && 'STARTTLS',
            ])}
          />
          <CopyableField
            name="Cipher suite"
            value={snapshot.cipher}
            isMonospace
          />
        </FieldList>
      )}
      {certificateView.addresses.map(entry => (
        <BadgeLine
          key={entry.address}
          text={entry.address}
          badge={getAddressBadge(entry, certificateView)}
        />
      ))}
    </Card>
  );
}
