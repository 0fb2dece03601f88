import {
  DEFAULT_PORT,
  formatUtcDate,
  formatUtcDateTime,
  getSanMatch,
  getTroubleshootingGuide,
} from '@certleaf/domain';

import {
  CHAIN_ROLE_LABELS,
  formatCertificateExpiry,
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../certificates/certificateText.js';
import {
  formatFingerprint,
  formatHexBytes,
  formatPublicKey,
  formatTlsVersion,
  joinParts,
} from '../format.js';
import { CERTIFICATE_TEMPLATE } from './certificateTemplate.js';
import {
  addHeading,
  formatReportEndpoint,
  getReportFileName,
  renderReport,
} from './renderReport.js';
import { getReportProblems } from './reportProblems.js';

const SAN_MATCH_LABELS = { exact: 'Exact match', wildcard: 'Wildcard match' };

/** Returns {html, fileName}. snapshot is null when no check obtained one. */
export function createCertificateReport(certificateView, snapshot, nowMs) {
  const { host, port } = certificateView;
  const view = {
    documentTitle: 'TLS certificate report',
    headline: formatReportEndpoint(certificateView),
    label: certificateView.label,
    subtitle: getCheckSummary(certificateView),
    tiles: getTiles(certificateView, nowMs),
    findings: addHeading('Findings', getFindings(certificateView, nowMs)),
    snapshot: snapshot && getSnapshotView(certificateView, snapshot),
  };

  return {
    html: renderReport(CERTIFICATE_TEMPLATE, view, nowMs),
    fileName: getReportFileName(
      port === DEFAULT_PORT ? host : `${host}-${port}`,
      nowMs,
    ),
  };
}

function getCheckSummary({ lastCheckedAt, paused }) {
  return joinParts([
    lastCheckedAt === null
      ? 'Not checked yet'
      : `Last checked ${formatUtcDateTime(lastCheckedAt)}`,
    paused && 'Monitoring is paused',
  ]);
}

function getTiles(certificateView, nowMs) {
  const { status, risk, expiresAt } = certificateView;
  const createTile = (caption, { label, tone }) => ({
    caption,
    value: label,
    tone,
  });
  const tiles = [createTile('Status', STATUS_APPEARANCES[status])];
  if (status !== 'pending') {
    tiles.push(createTile('Assessment', RISK_APPEARANCES[risk]));
  }
  if (expiresAt !== null) {
    tiles.push({
      caption: formatCertificateExpiry(certificateView, nowMs),
      value: formatUtcDate(expiresAt),
      tone: 'neutral',
    });
  }
  return tiles;
}

function getFindings(certificateView, nowMs) {
  const problems = getReportProblems(certificateView, nowMs);
  if (problems.length === 0 && certificateView.status === 'ok') {
    return [
      {
        title: 'No problems found',
        hint: 'The certificate is in date, covers this host and leads to a trusted root.',
      },
    ];
  }

  return problems.map(problem =>
    problem.isAccepted
      ? problem
      : {
          ...problem,
          ...getTroubleshootingGuide(problem.code, certificateView),
          urgency: problem.severity === 'danger' ? 'Fix now' : 'Recommended',
        },
  );
}

function getSnapshotView(certificateView, snapshot) {
  return {
    heading:
      certificateView.status === 'error'
        ? 'Last certificate seen'
        : 'Certificate',
    fields: getFields(snapshot),
    chain: snapshot.chain.map(getChainItemView),
    sans: snapshot.sans.map(name => ({
      name,
      match: SAN_MATCH_LABELS[getSanMatch(certificateView.host, name)],
    })),
  };
}

function getFields(snapshot) {
  return [
    { name: 'Subject', value: snapshot.subject || 'None' },
    { name: 'Issuer', value: snapshot.issuer },
    { name: 'Valid from', value: formatUtcDateTime(snapshot.notBefore) },
    { name: 'Valid until', value: formatUtcDateTime(snapshot.notAfter) },
    { name: 'Public key', value: formatPublicKey(snapshot) },
    { name: 'Signature', value: snapshot.signatureAlgorithm },
    {
      name: 'Serial number',
      value: formatHexBytes(snapshot.serial),
      className: 'monospace',
    },
    {
      name: 'SHA-256 fingerprint',
      value: formatFingerprint(snapshot.sha256),
      className: 'monospace',
    },
    {
      name: 'Connection',
      value: joinParts([
        snapshot.tlsVersion && formatTlsVersion(snapshot.tlsVersion),
        snapshot.cipher,
      ]),
    },
  ];
}

function getChainItemView(item) {
  return {
    name: item.name,
    role: CHAIN_ROLE_LABELS[item.role],
    details: joinParts([
      `Issued by ${item.issuerName}`,
      `Valid until ${formatUtcDate(item.notAfter)}`,
      formatPublicKey(item),
    ]),
    fingerprint: formatFingerprint(item.sha256),
  };
}
