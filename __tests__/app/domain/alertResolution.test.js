import { DAY_MS, getAlertResolution } from '@certleaf/domain';

import { buildCertificate, buildEvent, NOW_MS } from '../support/records.js';

const RAISED_AT = NOW_MS - DAY_MS;
const INVALID = {
  type: 'invalid',
  threshold: null,
  incidentIds: ['first', 'second'],
  incidentCodes: ['selfSigned', 'hostnameMismatch'],
};
const RELEASED_INVALID = { ...INVALID, incidentIds: [], incidentCodes: [] };
const STALLED = { type: 'renewalStalled', threshold: null };

function buildIncidentFields(fields) {
  return {
    openIncidents: [
      { id: 'other', code: 'selfSigned', openedAt: RAISED_AT, ...fields },
    ],
  };
}

test.each([
  ['an alert whose incidents are closed', 'resolved', INVALID, {}],
  [
    'an alert whose finding is no longer accepted',
    null,
    INVALID,
    { findings: ['selfSigned'] },
  ],
  [
    'an alert with one open incident',
    null,
    INVALID,
    buildIncidentFields({ id: 'second' }),
  ],
  [
    'an alert whose fault has a newer incident',
    'resolved',
    INVALID,
    buildIncidentFields(),
  ],
  [
    'an alert that synced before its certificate',
    null,
    { ...INVALID, createdAt: NOW_MS },
    {},
  ],
  [
    'a 1.0.0 alert during an open incident',
    null,
    RELEASED_INVALID,
    buildIncidentFields(),
  ],
  [
    'a 1.0.0 alert before the open incident',
    'resolved',
    RELEASED_INVALID,
    buildIncidentFields({ openedAt: NOW_MS }),
  ],
  [
    'a 1.0.0 alert beside another type of incident',
    'resolved',
    RELEASED_INVALID,
    buildIncidentFields({ code: 'checkFailing' }),
  ],
  ['a reminder for the served leaf', null, {}, {}],
  ['a reminder for a replaced leaf', 'resolved', { sha256: 'old' }, {}],
  [
    'a reminder for the leaf of one address',
    null,
    { sha256: 'old' },
    { addresses: [{}, { sha256: 'old' }] },
  ],
  [
    'a reminder for the leaf of an unreachable address',
    null,
    { sha256: 'old' },
    { lastKnownLeaves: [{ sha256: 'old' }] },
  ],
  [
    'a reminder for a replaced intermediate',
    'resolved',
    { expiresAt: NOW_MS },
    {},
  ],
  [
    'renewalStalled after a confirmation',
    'resolved',
    STALLED,
    { renewalLog: [{ type: 'confirmed', createdAt: NOW_MS }] },
  ],
  [
    'renewalStalled after another "I renewed"',
    null,
    STALLED,
    { renewalLog: [{ type: 'marked', createdAt: NOW_MS }] },
  ],
  [
    'recovered',
    null,
    { type: 'recovered', threshold: null, sha256: 'old' },
    {},
  ],
  [
    'an alert whose findings are accepted',
    'accepted',
    INVALID,
    { acceptedFindings: INVALID.incidentCodes },
  ],
  [
    'a 1.0.0 alert whose finding is accepted',
    'accepted',
    { ...RELEASED_INVALID, failureReason: 'selfSigned' },
    { acceptedFindings: ['selfSigned'] },
  ],
  [
    'an alert with one accepted and one fixed finding',
    'accepted',
    INVALID,
    { acceptedFindings: ['hostnameMismatch'] },
  ],
  [
    'an alert with one accepted and one open finding',
    null,
    INVALID,
    {
      acceptedFindings: ['hostnameMismatch'],
      ...buildIncidentFields({ id: 'first' }),
    },
  ],
  [
    'an alert from before an edit of the endpoint',
    'edited',
    INVALID,
    { endpointChangedAt: NOW_MS },
  ],
])(
  'getAlertResolution for %s is %s',
  (_alert, expected, eventFields, certificateFields) => {
    const certificate = buildCertificate(certificateFields);
    const event = buildEvent(certificate, {
      createdAt: RAISED_AT,
      ...eventFields,
    });

    expect(getAlertResolution(event, certificate)).toBe(expected);
  },
);
