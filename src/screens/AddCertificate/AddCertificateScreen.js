export function AddCertificateScreen() {
  return null;
}
