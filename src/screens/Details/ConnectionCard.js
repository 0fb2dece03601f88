import { getStartTlsProtocol } from '@certleaf/domain';

import { Card } from '../../components/Card.js';
import { CopyableField, FieldList } from '../../components/CopyableField.js';
import { getAddressBadge } from '../../domain/detailsView.js';
import { formatTlsVersion, joinParts } from '../../domain/format.js';
import { BadgeLine } from './BadgeLine.js';

export function ConnectionCard({ certificate, snapshot }) {
  if (!snapshot && certificate.addresses.length === 0) {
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
              getStartTlsProtocol(certificate.port) && 'STARTTLS',
            ])}
          />
          <CopyableField
            name="Cipher suite"
            value={snapshot.cipher}
            isMonospace
          />
        </FieldList>
      )}
      {certificate.addresses.map(entry => (
        <BadgeLine
          key={entry.address}
          text={entry.address}
          badge={getAddressBadge(entry, certificate)}
        />
      ))}
    </Card>
  );
}
