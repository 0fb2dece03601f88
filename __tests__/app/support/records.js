import {
  createCertificate,
  DAY_MS,
  DEFAULT_SETTINGS,
  getCertificateState,
  HOUR_MS,
  readEvent,
  readInstallation,
  readSnapshot,
  toPublicInstallation,
} from '@certleaf/domain';

/** The time at which every test's clock starts. */
export const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

const LEAF_SHA256 = 'a1'.repeat(32);
const LEAF_LIFETIME_MS = 90 * DAY_MS;
const CHECK_FAILURE_REASONS = ['dns', 'timeout', 'connection', 'handshake'];
const KEY_FIELDS = {
  keyAlgorithm: 'ECDSA',
  keyCurve: 'P-256',
  keyBits: 256,
  signatureAlgorithm: 'ECDSA with SHA-384',
};

let idCount = 0;

/** Returns UUIDs that sort in the order of their creation. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildInstallation(fields = {}) {
  return toPublicInstallation(
    readInstallation({
      id: 'test-installation',
      createdAt: NOW_MS - 30 * DAY_MS,
      ownedProductIds: fields.proOwned ? ['pro'] : [],
      ...fields,
    }),
  );
}

/** Returns a certificate that has not been checked yet. */
export function buildPendingCertificate(fields = {}) {
  const { checkState, ...certificate } = createCertificate(
    { id: createTestId(), host: 'example.org', port: 443, ...fields },
    NOW_MS,
  );
  return { ...certificate, version: 1, ...fields };
}

/** Returns a healthy certificate with daysLeft whole days left at NOW_MS. */
export function buildCertificate({ daysLeft = 60, ...fields } = {}) {
  const pendingCertificate = buildPendingCertificate(fields);
  const notAfter = NOW_MS + daysLeft * DAY_MS + 2 * HOUR_MS;
  const checkedAt = NOW_MS - HOUR_MS;
  const snapshotId = `snapshot-${pendingCertificate.id}`;
  const leaf = { sha256: LEAF_SHA256, notAfter };
  return {
    ...pendingCertificate,
    ...KEY_FIELDS,
    ...leaf,
    createdAt: NOW_MS - 30 * DAY_MS,
    status: 'ok',
    statusSince: NOW_MS - 30 * DAY_MS,
    lastCheckedAt: checkedAt,
    consecutiveFailureCount: CHECK_FAILURE_REASONS.includes(
      fields.failureReason,
    )
      ? 1
      : 0,
    nextCheckAt: fields.paused ? null : NOW_MS + 18 * HOUR_MS,
    recentChecks: [{ checkedAt, status: 'ok', failureReason: 'none' }],
    currentSnapshotId: snapshotId,
    issuer: 'Example Trust',
    notBefore: Math.min(notAfter - LEAF_LIFETIME_MS, NOW_MS - DAY_MS),
    expiresAt: notAfter,
    remindedDaysLeft:
      daysLeft <= DEFAULT_SETTINGS.reminderDays[0] ? [daysLeft] : [],
    publicKeySha256: 'd4'.repeat(32),
    revocationStatus: 'good',
    notRevokedAsOf: checkedAt,
    ...fields,
    addresses: (fields.addresses ?? [{}]).map(entryFields => ({
      address: '203.0.113.10',
      keyType: KEY_FIELDS.keyAlgorithm,
      failureReason: 'none',
      findings: [],
      snapshotId,
      isOutdated: false,
      ...leaf,
      ...entryFields,
    })),
  };
}

/** Returns record with its state at NOW_MS, as useCertificateViews does. */
export function toCertificateView(record) {
  return {
    ...record,
    ...getCertificateState(record, DEFAULT_SETTINGS, NOW_MS),
  };
}

export function buildCertificateView(fields) {
  return toCertificateView(buildCertificate(fields));
}

function buildChainItem({ name, issuerName, ...fields }) {
  return {
    name,
    issuerName,
    subject: `CN=${name}`,
    issuer: `CN=${issuerName}`,
    notBefore: NOW_MS - 365 * DAY_MS,
    notAfter: NOW_MS + 1000 * DAY_MS,
    serial: '05c17a9e42b80d63',
    findings: [],
    ...KEY_FIELDS,
    ...fields,
  };
}

/** Returns the current snapshot of a certificate from buildCertificate. */
export function buildSnapshot(certificate, fields = {}) {
  const { host, notBefore, notAfter, sha256 } = certificate;
  const chain = [
    {
      role: 'leaf',
      name: host,
      issuerName: 'Example CA 1',
      sha256,
      notBefore,
      notAfter,
    },
    {
      role: 'intermediate',
      name: 'Example CA 1',
      issuerName: 'Example Root',
      sha256: 'b2'.repeat(32),
    },
    {
      role: 'anchor',
      name: 'Example Root',
      issuerName: 'Example Root',
      sha256: 'c3'.repeat(32),
    },
  ].map(buildChainItem);
  const { role, name, issuerName, findings, ...leafFields } = chain[0];
  return readSnapshot({
    ...leafFields,
    id: certificate.currentSnapshotId,
    certificateId: certificate.id,
    checkedAt: certificate.lastCheckedAt,
    firstSeenAt: certificate.createdAt,
    subjectCN: name,
    issuerCN: issuerName,
    issuerOrganization: certificate.issuer,
    publicKeySha256: certificate.publicKeySha256,
    tlsVersion: 'TLSv1.3',
    cipher: 'TLS_AES_256_GCM_SHA384',
    sans: [host],
    chain,
    ...fields,
  });
}

/** Returns an unread 7-day reminder for certificate. */
export function buildEvent(certificate, fields = {}) {
  const { host, port, label, sha256, expiresAt } = certificate;
  return readEvent({
    id: createTestId(),
    certificateId: certificate.id,
    type: 'expiryReminder',
    message: `${host}:${port} expires in 7 days.`,
    summary: 'Expires in 7 days',
    hint: null,
    host,
    port,
    label,
    failureReason: 'none',
    sha256,
    expiresAt,
    threshold: 7,
    daysLeft: 7,
    createdAt: NOW_MS - HOUR_MS,
    ...fields,
  });
}
