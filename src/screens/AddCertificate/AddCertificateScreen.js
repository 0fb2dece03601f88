import { CertificateFormLayout } from './CertificateFormLayout.js';
import { useAddCertificate } from './useAddCertificate.js';

export function AddCertificateScreen() {
  const form = useAddCertificate();
  return (
    <CertificateFormLayout
      form={form}
      submitLabel="Check and add"
      offlineMessage="Connect to add a certificate."
      autoFocus
    />
  );
}
