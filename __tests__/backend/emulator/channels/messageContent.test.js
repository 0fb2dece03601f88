import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

import { WEBHOOK_FORMATS } from '@certleaf/domain';
import { Webhook } from 'standardwebhooks';

import { createEvent, createEventBurst } from '../../support/alertEvents.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';

const CHAT_FORMATS = {
  slack: {
    getText: payload => payload.text,
    isWithinLimit: ({ text }) => text.length <= 2000,
  },
  wecom: {
    getText: payload => payload.text.content,
    isWithinLimit: ({ text }) => Buffer.byteLength(text) <= 2048,
  },
  feishu: {
    getText: payload => payload.content.text,
    isWithinLimit: ({ body }) => Buffer.byteLength(body) <= 20_000,
  },
  dingtalk: {
    getText: payload => payload.text.content,
    isWithinLimit: ({ body }) => Buffer.byteLength(body) <= 20_000,
  },
};

/** Returns what an address and a webhook of each format received for events. */
async function dispatchToAllChannels(t, events) {
  const backend = await setUpChannelBackend(t);
  await backend.addVerifiedEmail();
  for (const format of Object.keys(WEBHOOK_FORMATS)) {
    await backend.addWebhook(format);
  }
  await backend.dispatchEvents(events);

  const { requests } = backend.receiver;
  function getWebhookContent(format) {
    const { body } = requests.find(({ url }) => url === `/${format}`);
    const payload = JSON.parse(body);
    return { body, payload, text: CHAT_FORMATS[format]?.getText(payload) };
  }
  return { mails: backend.mails, requests, getWebhookContent };
}

test('200 events in one run', async t => {
  const eventCount = 200;
  const events = createEventBurst(eventCount);
  const { mails, requests, getWebhookContent } = await dispatchToAllChannels(
    t,
    events,
  );

  await t.test('each channel gets one message', () => {
    assert.deepEqual([mails.length, requests.length], [1, 5]);
  });

  await t.test('the generic format carries all, most urgent first', () => {
    const payloadEvents = getWebhookContent('generic').payload.data.events;

    assert.equal(new Set(payloadEvents.map(({ id }) => id)).size, eventCount);
    assert.equal(payloadEvents[0].type, 'expired');
  });

  for (const part of ['text', 'html']) {
    await t.test(
      `the ${part} part of the mail carries all, most urgent first`,
      () => {
        const endpoints = mails[0][part].match(/[\w-]+\.example\.com:443/g);

        assert.equal(new Set(endpoints).size, eventCount);
        assert.equal(endpoints[0], 'old.example.com:443');
      },
    );
  }

  for (const [format, { isWithinLimit }] of Object.entries(CHAT_FORMATS)) {
    await t.test(
      `${format} lists the most urgent within its limit, and counts the rest`,
      () => {
        const { body, text } = getWebhookContent(format);
        const endpoints = text.match(/[\w-]+\.example\.com:443/g);

        assert.ok(isWithinLimit({ body, text }));
        assert.equal(endpoints[0], 'old.example.com:443');
        assert.ok(text.includes(`and ${eventCount - endpoints.length} more`));
      },
    );
  }
});

test('a label with markup and a line break', async t => {
  const label =
    '<!channel> <b>x</b>\r\nBcc: a@example.com =?utf-8?q?=0A?= [a](b)';
  const { mails, getWebhookContent } = await dispatchToAllChannels(t, [
    createEvent({ label }),
  ]);
  const [mail] = mails;

  await t.test('is a JSON string in the generic format', () => {
    assert.equal(
      getWebhookContent('generic').payload.data.events[0].label,
      label,
    );
  });

  for (const format of Object.keys(CHAT_FORMATS)) {
    await t.test(`has no tag or link in ${format}`, () => {
      const { text } = getWebhookContent(format);

      assert.ok(text.includes('＜!channel＞ ＜b＞x＜/b＞ Bcc:'));
      assert.doesNotMatch(text, /[<>]|\]\(/);
    });
  }

  await t.test('is escaped in the HTML part', () => {
    assert.ok(mail.html.includes('&lt;!channel&gt; &lt;b&gt;x&lt;'));
  });

  await t.test('stays on one line of the subject and adds no header', () => {
    assert.match(
      mail.subject,
      /^.*\(<!channel> <b>x<\/b> Bcc: a@example.com .*\)$/,
    );
    assert.equal(mail.headers.has('bcc'), false);
  });
});

test('the Standard Webhooks library accepts the generic signature', async t => {
  const { addWebhook, dispatchEvents, receiver } = await setUpChannelBackend(
    t,
    { startMs: Date.now() },
  );
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  await addWebhook('generic', { secret });

  await dispatchEvents([createEvent({ label: '商店' })]);

  const [{ body, headers }] = receiver.requests;
  assert.equal(
    new Webhook(secret).verify(body, headers).type,
    'certleaf.alerts',
  );
});
