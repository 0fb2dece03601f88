import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { CertificateFormLayout } from './CertificateFormLayout.js';
import { useEditCertificate } from './useEditCertificate.js';

function getResetWarning({ acceptedFindings }) {
  return acceptedFindings.length > 0
    ? 'Clears past checks and what you marked as expected.'
    : 'Clears the results of past checks.';
}

function EditCertificate({ certificateView }) {
  const form = useEditCertificate(certificateView);
  const needsCheck = !form.isEndpointSaved;
  return (
    <CertificateFormLayout
      form={form}
      submitLabel={needsCheck ? 'Check and save' : 'Save'}
      needsCheck={needsCheck}
      offlineMessage="Only the label and tags can be changed now."
      warning={needsCheck && getResetWarning(certificateView)}
    />
  );
}

export function EditCertificateScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => <EditCertificate certificateView={certificateView} />}
    </CertificateGuard>
  );
}
