import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildAlertMail } from '../../../../functions/application/channels/mail/alertMail.js';
import {
  createEvent,
  createMessage,
  createSharedEvents,
} from '../../support/alertEvents.js';

const UNSUBSCRIBE_URL =
  'https://functions.example.com/unsubscribeEmail?token=1';
const GMAIL_CLIP_BYTE_COUNT = 102_000;

function createEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    createEvent({
      host: `host-${index}.example.com`,
      label: 'Production shop',
    }),
  );
}

test('the subject names a port other than 443', () => {
  const [event] = createEvents(1);

  const { subject } = buildAlertMail(
    createMessage([{ ...event, port: 8443 }]),
    UNSUBSCRIBE_URL,
  );

  assert.match(subject, /^Certleaf: host-0\.example\.com:8443: /);
});

test('the subject names the first event and counts the rest', () => {
  const { subject } = buildAlertMail(
    createMessage(createEvents(4)),
    UNSUBSCRIBE_URL,
  );

  assert.equal(
    subject,
    'Certleaf: host-0.example.com: Expires in 7 days (Production shop) (+3 more)',
  );
});

test('certificates with one expiry share one heading and hint', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(40)),
    UNSUBSCRIBE_URL,
  );

  assert.equal(html.match(/Expires in 7 days, on Jan 16, 2027/g).length, 1);
  assert.equal(html.match(/What to do/g).length, 1);
});

test('a long endpoint wraps before its domain', () => {
  const [event] = createEvents(1);

  const { html } = buildAlertMail(
    createMessage([{ ...event, host: 'storefront10.acme.example.com' }]),
    UNSUBSCRIBE_URL,
  );

  assert.ok(html.includes('storefront10.acme<wbr>.example.com:443'));
});

test('an unsubscribe URL with a long host and a port stays whole', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(1)),
    'https://functions.certleaf.example.com:8443/unsubscribe',
  );

  assert.doesNotMatch(html, /<wbr>/);
});

test('the HTML for 628 certificates is not clipped by Gmail', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(628)),
    UNSUBSCRIBE_URL,
  );

  assert.ok(Buffer.byteLength(html) < GMAIL_CLIP_BYTE_COUNT);
});

test('the hosts of one certificate are one paragraph, with the hints that differ', () => {
  const events = createSharedEvents(3, { hint: 'Renew it.' });
  events[1] = { ...events[1], label: 'Shop', hint: 'Reload 203.0.113.7.' };

  const { text } = buildAlertMail(createMessage(events), UNSUBSCRIBE_URL);

  assert.deepEqual(text.split('\n\n')[1].split('\n'), [
    '*.example.com expires in 7 days, 3 hosts',
    '- host-0.example.com:443',
    '- host-1.example.com:443 (Shop): Reload 203.0.113.7.',
    '- host-2.example.com:443',
    'What to do: Renew it.',
  ]);
});
