import {
  describeProblems,
  formatTagList,
  FORMULA_PATTERN,
} from '@certleaf/domain';
import moment from 'moment';
import Papa from 'papaparse';

import {
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../certificates/certificateText.js';
import { formatHexBytes } from '../format.js';

/** Spreadsheets read this form as a date in every locale, unlike "…T…Z". */
function formatTimeCell(timeMs) {
  return timeMs === null ? null : moment.utc(timeMs).format('YYYY-MM-DD HH:mm');
}

function createRow(certificateView) {
  const problems = describeProblems(certificateView);
  return {
    Host: certificateView.host,
    Port: certificateView.port,
    Label: certificateView.label,
    Status: STATUS_APPEARANCES[certificateView.status].label,
    Risk:
      certificateView.status === 'pending'
        ? null
        : RISK_APPEARANCES[certificateView.risk].shortLabel,
    'Days left': certificateView.daysLeft,
    'Expires (UTC)': formatTimeCell(certificateView.expiresAt),
    Issuer: certificateView.issuer,
    Problems: problems.map(problem => problem.shortTitle).join('; '),
    Paused: certificateView.paused ? 'Yes' : 'No',
    'Last checked (UTC)': formatTimeCell(certificateView.lastCheckedAt),
    'SHA-256': certificateView.sha256 && formatHexBytes(certificateView.sha256),
    Tags: formatTagList(certificateView.tags) || null,
    'Connect to': certificateView.connectHost,
  };
}

export function serializeStatusCsv(certificateViews) {
  const csv = Papa.unparse(certificateViews.map(createRow), {
    quotes: value => typeof value === 'string',
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without a byte order mark, Excel decodes the file in a legacy code page.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
