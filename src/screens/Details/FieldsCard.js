import { Card } from '../../components/Card.js';
import { CertificateFields } from '../../components/CertificateFields.js';
import { CopyableField, FieldList } from '../../components/CopyableField.js';
import { formatIssuer } from '../../domain/certificateText.js';

export function FieldsCard({ snapshot }) {
  const { subject, subjectCN } = snapshot;
  const hasOnlyCommonName = subject === `CN=${subjectCN}`;
  return (
    <Card title="Certificate">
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
