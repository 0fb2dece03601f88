import { DAY_MS, HOUR_MS } from '@certleaf/domain';

import { formatShareText } from '../../../../src/screens/Details/shareText.js';
import { buildCertificateView, NOW_MS } from '../../support/records.js';

const GOOD_CHECK = {
  checkedAt: NOW_MS - DAY_MS,
  status: 'ok',
  failureReason: 'none',
};
const OLD_SNAPSHOT = { firstSeenAt: NOW_MS - 30 * DAY_MS };

function getShareText(fields, snapshot = OLD_SNAPSHOT) {
  const certificateView = buildCertificateView({
    failureReason: 'untrusted',
    findings: ['incompleteChain'],
    recentChecks: [GOOD_CHECK],
    ...fields,
  });
  return formatShareText(certificateView, snapshot, [
    { title: 'Incomplete chain', hint: 'Install it.' },
  ]);
}

test('the text has the endpoint, problem, hint, last good check and replacement', () => {
  const text = getShareText({
    connectHost: 'origin.example.org',
    replacementTimes: [NOW_MS - HOUR_MS],
  });

  expect(text.split('\n')).toEqual([
    'example.org:443 via origin.example.org',
    '',
    'Incomplete chain',
    'Install it.',
    '',
    'Expiry: Mar 10, 2027, 14:00 UTC.',
    'Checked by Certleaf: Jan 9, 2027, 11:00 UTC.',
    'Last good check: Jan 8, 2027, 12:00 UTC. The certificate has been replaced since.',
  ]);
});

test('a replacement before the last good check is no change', () => {
  expect(getShareText({ replacementTimes: [NOW_MS - 30 * DAY_MS] })).toMatch(
    /hasn’t changed since\.$/,
  );
});

test.each([
  [
    'the check failed',
    { failureReason: 'timeout', findings: [] },
    OLD_SNAPSHOT,
  ],
  ['the snapshot is not loaded', {}, null],
])('a change is unknown when %s', (_name, fields, snapshot) => {
  expect(getShareText(fields, snapshot)).toMatch(/is unknown\.$/);
});

test('a check that was OK only while its finding was accepted is no good check', () => {
  const recentChecks = [{ ...GOOD_CHECK, finding: 'incompleteChain' }];

  expect(getShareText({ recentChecks })).toMatch(
    /No good check is on record\.$/,
  );
});
