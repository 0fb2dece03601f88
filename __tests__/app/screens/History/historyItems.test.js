import { DAY_MS } from '@certleaf/domain';

import { getHistoryItems } from '../../../../src/screens/History/historyItems.js';
import {
  buildCertificateView,
  buildEvent,
  NOW_MS,
} from '../../support/records.js';

const getTimeAgo = dayCount => NOW_MS - dayCount * DAY_MS;
const VALID = { status: 'ok', failureReason: 'none' };
const INCOMPLETE = {
  status: 'invalid',
  failureReason: 'untrusted',
  finding: 'incompleteChain',
};

/** results are those of daily checks, of which the last is at NOW_MS. */
function getLines(results, eventFields = [], fields = {}) {
  const certificateView = buildCertificateView({
    recentChecks: results.map((result, index) => ({
      ...result,
      checkedAt: getTimeAgo(results.length - 1 - index),
    })),
    ...fields,
  });
  const events = eventFields.map(entry => buildEvent(certificateView, entry));
  return getHistoryItems(certificateView, events, NOW_MS).map(
    ({ title, caption }) => `${title} | ${caption}`,
  );
}

test('checks, alerts and replacements form one timeline, newest first', () => {
  const lines = getLines(
    [VALID, { ...VALID, status: 'expiring' }, INCOMPLETE, INCOMPLETE],
    [
      { type: 'invalid', createdAt: getTimeAgo(1) },
      { createdAt: getTimeAgo(2) },
    ],
    { replacementTimes: [getTimeAgo(1)] },
  );

  expect(lines).toEqual([
    'Incomplete chain | Since yesterday, 12:00 · 2 checks · alert sent',
    'Certificate replaced | Yesterday, 12:00',
    'Reminder: 7 days left | Jan 7, 12:00',
    'Valid and trusted | Jan 6 to Jan 7 · 2 checks',
  ]);
});

test('a second fault during the first has its own item', () => {
  const [line] = getLines(
    [INCOMPLETE, INCOMPLETE],
    [{ type: 'invalid', summary: 'Name doesn’t match', createdAt: NOW_MS }],
  );

  expect(line).toBe('Name doesn’t match | Today, 12:00 · alert sent');
});

test('a result that every check shares claims no start', () => {
  expect(getLines([VALID, VALID, VALID])).toEqual([
    'Valid and trusted | Jan 7 to today · 3 checks',
  ]);
});

test('the alerts of a previous endpoint are omitted', () => {
  const lines = getLines([VALID], [{ createdAt: getTimeAgo(2) }], {
    endpointChangedAt: NOW_MS,
  });

  expect(lines).toEqual(['Valid and trusted | Today, 12:00 · 1 check']);
});
