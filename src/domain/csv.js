import { describeProblems, FORMULA_PATTERN } from '@certleaf/domain';
import moment from 'moment';
import Papa from 'papaparse';

import { RISK_APPEARANCES, STATUS_APPEARANCES } from './certificateText.js';
import { formatHexBytes } from './format.js';

/** Spreadsheets read this form as a date in every locale, unlike "…T…Z". */
function formatTimeCell(timeMs) {
  return timeMs === null ? null : moment.utc(timeMs).format('YYYY-MM-DD HH:mm');
}

function createRow(certificate) {
  const problems = describeProblems(certificate);
  return {
    Host: certificate.host,
    Port: certificate.port,
    Label: certificate.label,
    Status: STATUS_APPEARANCES[certificate.status].label,
    Risk:
      certificate.status === 'pending'
        ? null
        : RISK_APPEARANCES[certificate.risk].shortLabel,
    'Days left': certificate.daysLeft,
    'Expires (UTC)': formatTimeCell(certificate.expiresAt),
    Issuer: certificate.issuer,
    Problems: problems.map(problem => problem.shortTitle).join('; '),
    Paused: certificate.paused ? 'Yes' : 'No',
    'Last checked (UTC)': formatTimeCell(certificate.lastCheckedAt),
    'SHA-256': certificate.sha256 && formatHexBytes(certificate.sha256),
  };
}

/** Returns the CSV text for certificates with getCertificateState merged in. */
export function serializeStatusCsv(certificates) {
  const csv = Papa.unparse(certificates.map(createRow), {
    quotes: value => typeof value === 'string',
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without a byte order mark, Excel decodes the file in a legacy code page.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
