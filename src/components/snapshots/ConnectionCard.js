import { getStartTlsProtocol } from '@certleaf/domain';

import { isLastKnown } from '../../domain/certificates/detailsView.js';
import { formatTlsVersion, joinParts } from '../../domain/format.js';
import { Card } from '../ui/Card.js';
import { CopyableField, FieldList } from '../ui/CopyableField.js';

export function ConnectionCard({ certificateView, snapshot }) {
  return (
    <Card
      title={
        isLastKnown(certificateView) ? 'Last known connection' : 'Connection'
      }
    >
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
    </Card>
  );
}
