import { buildCertificate, buildSnapshot } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';

/**
 * Opens the screen routeName for one certificate, built from certificate (its
 * fields) and snapshot (its snapshot's fields). Other options go to renderApp.
 */
export function renderCertificateScreen(
  routeName,
  { certificate: fields, snapshot: snapshotFields, ...options } = {},
) {
  const certificate = buildCertificate(fields);
  return renderApp({
    certificates: [certificate],
    snapshots: [buildSnapshot(certificate, snapshotFields)],
    route: { name: routeName, params: { certificateId: certificate.id } },
    ...options,
  });
}
