import { formatIssuer } from '../../domain/certificates/certificateText.js';
import { isLastKnown } from '../../domain/certificates/detailsView.js';
import { CertificateFields } from '../certificates/CertificateFields.js';
import { Card } from '../ui/Card.js';
import { CopyableField, FieldList } from '../ui/CopyableField.js';

export function FieldsCard({ certificateView, snapshot }) {
  const { subject, subjectCN } = snapshot;
  const hasOnlyCommonName = subject === `CN=${subjectCN}`;
  return (
    <Card
      title={
        isLastKnown(certificateView) ? 'Last known certificate' : 'Certificate'
      }
    >
      <FieldList>
        <CopyableField
          name="Subject"
          value={hasOnlyCommonName ? subjectCN : subject || 'None'}
          isStacked={!hasOnlyCommonName}
        />
        <CopyableField name="Issuer" value={formatIssuer(snapshot)} />
        <CertificateFields item={snapshot} />
      </FieldList>
    </Card>
  );
}
