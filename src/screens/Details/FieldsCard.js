import { Card } from '../../components/Card.js';
import { CertificateFields } from '../../components/CertificateFields.js';
import { CopyableField, FieldList } from '../../components/CopyableField.js';
import { formatIssuer } from '../../domain/certificateText.js';

export function FieldsCard({ snapshot }) {
  return (
    <Card title="Certificate">
      <FieldList>
        <CopyableField
          name="Subject"
          value={snapshot.subjectCN || snapshot.subject || 'None'}
        />
        <CopyableField name="Issuer" value={formatIssuer(snapshot)} />
        <CertificateFields item={snapshot} />
      </FieldList>
    </Card>
  );
}
