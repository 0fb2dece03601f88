import { DAY_MS } from '@certleaf/domain';

import { isAlertResolved } from '../../../../src/screens/Alerts/alertResolution.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';

const RAISED_AT = NOW_MS - DAY_MS;
const INVALID = {
  type: 'invalid',
  threshold: null,
  incidentIds: ['first', 'second'],
};
const RELEASED_INVALID = { ...INVALID, incidentIds: [] };
const STALLED = { type: 'renewalStalled', threshold: null };

function buildIncidentFields(fields) {
  return {
    openIncidents: [
      { id: 'other', code: 'selfSigned', openedAt: RAISED_AT, ...fields },
    ],
  };
}

test.each([
  ['an alert whose incidents are closed', true, INVALID, {}],
  [
    'an alert with one open incident',
    false,
    INVALID,
    buildIncidentFields({ id: 'second' }),
  ],
  [
    'an alert whose fault has a newer incident',
    true,
    INVALID,
    buildIncidentFields(),
  ],
  [
    'an alert that synced before its certificate',
    false,
    { ...INVALID, createdAt: NOW_MS },
    {},
  ],
  [
    'a 1.0.0 alert during an open incident',
    false,
    RELEASED_INVALID,
    buildIncidentFields(),
  ],
  [
    'a 1.0.0 alert before the open incident',
    true,
    RELEASED_INVALID,
    buildIncidentFields({ openedAt: NOW_MS }),
  ],
  [
    'a 1.0.0 alert beside another type of incident',
    true,
    RELEASED_INVALID,
    buildIncidentFields({ code: 'checkFailing' }),
  ],
  ['a reminder for the served leaf', false, {}, {}],
  ['a reminder for a replaced leaf', true, { sha256: 'old' }, {}],
  [
    'a reminder for the leaf of one address',
    false,
    { sha256: 'old' },
    { addresses: [{}, { sha256: 'old' }] },
  ],
  [
    'a reminder for the leaf of an unreachable address',
    false,
    { sha256: 'old' },
    { lastKnownLeaves: [{ sha256: 'old' }] },
  ],
  ['a reminder for a replaced intermediate', true, { expiresAt: NOW_MS }, {}],
  [
    'renewalStalled after a confirmation',
    true,
    STALLED,
    { renewalLog: [{ type: 'confirmed', createdAt: NOW_MS }] },
  ],
  [
    'renewalStalled after another "I renewed"',
    false,
    STALLED,
    { renewalLog: [{ type: 'marked', createdAt: NOW_MS }] },
  ],
  [
    'recovered',
    false,
    { type: 'recovered', threshold: null, sha256: 'old' },
    {},
  ],
])(
  'isAlertResolved for %s is %s',
  (_alert, expected, eventFields, certificateFields) => {
    const certificate = buildCertificate(certificateFields);
    const event = buildEvent(certificate, {
      createdAt: RAISED_AT,
      ...eventFields,
    });

    expect(isAlertResolved(event, certificate)).toBe(expected);
  },
);
