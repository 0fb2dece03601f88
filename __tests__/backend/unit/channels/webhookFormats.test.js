import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PROVIDER_BY_FORMAT } from '../../../../functions/application/channels/webhooks/index.js';
import {
  createEvent,
  createExpiredEvent,
  createMessage,
  createSharedEvents,
} from '../../support/alertEvents.js';

const SIGNING_TIME_MS = 1_700_000_000_000;

function buildRequest(format, { secret = null, events = [createEvent()] }) {
  return PROVIDER_BY_FORMAT[format].buildRequest(
    { url: 'https://hooks.example.com/send?access_token=1', secret },
    createMessage(events),
    SIGNING_TIME_MS,
  );
}

test('the Feishu signature matches the reference vector', () => {
  const { timestamp, sign } = JSON.parse(
    buildRequest('feishu', { secret: 'secret' }).body,
  );

  assert.equal(timestamp, '1700000000');
  assert.equal(sign, 'fiWS2+gh28DOydAv7hzONH/mDn9+b1Y4Y5ivXWXy8vA=');
});

test('the DingTalk signature matches the reference vector and is URL-encoded', () => {
  const { url } = buildRequest('dingtalk', { secret: 'secret' });

  assert.equal(
    new URL(url).search,
    `?access_token=1&timestamp=1700000000000&sign=${encodeURIComponent('OuzzJR5+xZ4/EYwqtNt6sMYZQMTa/HEGvc9miJe7XzY=')}`,
  );
});

for (const format of ['generic', 'feishu', 'dingtalk']) {
  test(`a ${format} request without a secret has no signature`, () => {
    assert.doesNotMatch(JSON.stringify(buildRequest(format, {})), /sign/);
  });
}

test('the generic payload has the documented fields', () => {
  const event = createEvent({
    label: 'Shop',
    connectHost: 'origin.example.com',
  });

  assert.deepEqual(
    JSON.parse(buildRequest('generic', { events: [event] }).body),
    {
      type: 'certleaf.alerts',
      timestamp: '2027-01-09T06:00:00.000Z',
      data: {
        events: [
          {
            id: event.id,
            type: 'expiryReminder',
            severity: 'warning',
            certificateId: event.certificateId,
            host: 'shop.example.com',
            port: 443,
            connectHost: 'origin.example.com',
            label: 'Shop',
            message: event.message,
            hint: event.hint,
            failureReason: 'none',
            sha256: event.sha256,
            expiresAt: '2027-01-16T06:00:00.000Z',
            daysLeft: 7,
            createdAt: '2027-01-09T06:00:00.000Z',
          },
        ],
      },
    },
  );
});

test('a chat message gives a shared hint once', () => {
  const events = [
    createExpiredEvent({ hint: 'Renew it now.' }),
    createEvent({ host: 'a.example.com', label: 'Shop', hint: 'Renew it.' }),
    createEvent({ host: 'b.example.com', hint: 'Renew it.' }),
  ];

  const { text } = JSON.parse(buildRequest('slack', { events }).body);

  assert.deepEqual(text.split('\n'), [
    'Certleaf: 3 alerts (1 expired, 2 expiring)',
    '🔴 The certificate for old.example.com:443 expired.',
    '→ Renew it now.',
    '🟠 The certificate for a.example.com:443 expires in 7 days. (Shop)',
    '🟠 The certificate for b.example.com:443 expires in 7 days.',
    '→ Renew it.',
    'Jan 9, 2027, 06:00 UTC',
  ]);
});

test('a chat message has one entry for the hosts of one certificate', () => {
  const events = createSharedEvents(40, { hint: 'Renew it.' });

  const { text } = JSON.parse(buildRequest('slack', { events }).body);

  assert.deepEqual(text.split('\n').slice(1, -1), [
    '🟠 *.example.com expires in 7 days, 40 hosts',
    'host-0.example.com:443, host-1.example.com:443, host-2.example.com:443 and 37 more',
    '→ Renew it.',
  ]);
});

for (const [format, httpCode, body, expectedCause] of [
  ['generic', 204, '', null],
  ['generic', 301, '', 'redirect'],
  ['generic', 400, '', 'messageRejected'],
  ['generic', 401, '', 'accessDenied'],
  ['generic', 503, '', 'receiverError'],
  ['wecom', 200, '{"errcode":0}', null],
  ['wecom', 200, '{"errcode":-1}', 'receiverError'],
  ['wecom', 200, '{"errcode":93000}', 'webhookNotFound'],
  ['wecom', 200, '{"errcode":null}', 'unexpectedResponse'],
  ['wecom', 500, '{"errcode":0}', 'receiverError'],
  ['feishu', 200, '{"code":0}', null],
  ['feishu', 200, '{"code":19021}', 'signatureRejected'],
  ['feishu', 400, '{"code":9499}', 'messageRejected'],
  ['feishu', 200, 'null', 'unexpectedResponse'],
  ['dingtalk', 200, '{"errcode":0}', null],
  ['dingtalk', 200, '{"errcode":"0"}', null],
  ['dingtalk', 200, '{"errcode":300001}', 'webhookNotFound'],
  ['dingtalk', 200, '{"errcode":300005}', 'webhookNotFound'],
  ['dingtalk', 200, '{"errcode":310000}', 'securityRejected'],
  [
    'dingtalk',
    200,
    '{"errcode":310000,"errmsg":"sign not match"}',
    'signatureRejected',
  ],
  [
    'dingtalk',
    200,
    '{"errcode":310000,"errmsg":"keywords not in content"}',
    'keywordMissing',
  ],
  [
    'dingtalk',
    200,
    '{"errcode":310000,"errmsg":"ip 203.0.113.1 not in whitelist"}',
    'ipNotAllowed',
  ],
  ['dingtalk', 200, '{"errcode":430101}', 'messageRejected'],
  ['dingtalk', 200, '', 'unexpectedResponse'],
]) {
  test(`${format} reads HTTP ${httpCode} ${body} as ${expectedCause ?? 'success'}`, () => {
    const outcome = PROVIDER_BY_FORMAT[format].parseResponse({
      httpCode,
      body,
    });

    assert.equal(outcome.failureCause, expectedCause);
  });
}
