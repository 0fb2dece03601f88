import assert from 'node:assert/strict';
import { test } from 'node:test';

import { slack } from '../../../../functions/application/channels/webhooks/slack.js';
import {
  createEvent,
  createEventBurst,
  createMessage,
} from '../../support/alertEvents.js';

const SLACK_URL = 'https://hooks.slack.com/services/T1/B2/token';
const DISCORD_URL = 'https://discord.com/api/webhooks/1/token';

function buildPayload(url, events) {
  return JSON.parse(slack.buildRequest({ url }, createMessage(events)).body);
}

test('Slack gets a label as entity-encoded plain text', () => {
  const { text, mrkdwn } = buildPayload(SLACK_URL, [
    createEvent({ label: '<!channel> A & B' }),
  ]);

  assert.ok(text.includes('(&lt;!channel&gt; A &amp; B)'));
  assert.equal(mrkdwn, false);
});

test('Slack gets up to 4,000 characters', () => {
  const { text } = buildPayload(SLACK_URL, createEventBurst(200));

  assert.ok(text.length > 3000 && text.length <= 4000);
});

for (const [serviceName, url] of [
  ['Discord', DISCORD_URL],
  ['Google Chat', 'https://chat.googleapis.com/v1/spaces/A/messages?key=1'],
  ['a self-hosted chat server', 'https://chat.example.com/hooks/token'],
]) {
  test(`${serviceName} gets no field but text`, () => {
    assert.deepEqual(Object.keys(buildPayload(url, [createEvent()])), ['text']);
  });

  test(`${serviceName} gets at most 2,000 characters`, () => {
    assert.ok(buildPayload(url, createEventBurst(200)).text.length <= 2000);
  });

  test(`${serviceName} gets no mention or link from a label`, () => {
    const label = '@everyone <users/all> [a](b) <b|a> A & B';

    const { text } = buildPayload(url, [createEvent({ label })]);

    assert.ok(
      text.includes('(＠everyone ＜users/all＞ [a]（b) ＜b|a＞ A & B)'),
    );
  });
}

for (const [suffix, expectedSuffix] of [
  ['', '/slack'],
  ['/', '/slack'],
  ['/slack', '/slack'],
  ['/slack/', '/slack'],
  ['?thread_id=2', '/slack?thread_id=2'],
]) {
  test(`a Discord URL that ends in "token${suffix}" is posted to ${expectedSuffix}`, () => {
    const { url } = slack.buildRequest(
      { url: DISCORD_URL + suffix },
      createMessage([createEvent()]),
    );

    assert.equal(url, DISCORD_URL + expectedSuffix);
  });
}

for (const [receiverName, httpCode, body, expectedCause] of [
  ['Slack', 200, 'ok', null],
  ['Slack', 404, 'no_service', 'webhookNotFound'],
  ['Slack', 410, 'channel_is_archived', 'channelArchived'],
  ['Slack', 429, '', 'rateLimited'],
  ['the Slack Web API', 200, '{"ok":false}', 'unexpectedResponse'],
  ['Rocket.Chat', 200, '{"success":true}', null],
  ['Rocket.Chat', 200, '{"success":false}', 'unexpectedResponse'],
  ['Rocket.Chat', 400, '{"success":false}', 'messageRejected'],
  ['Discord', 204, '', null],
  ['Discord', 404, '{"code":10015}', 'webhookNotFound'],
  ['Google Chat', 200, '{"name":"spaces/A/messages/B"}', null],
  ['a DingTalk robot', 200, '{"errcode":40035}', 'unexpectedResponse'],
  ['a Feishu bot', 200, '{"code":19002}', 'unexpectedResponse'],
  ['a login page', 200, '<html>', 'unexpectedResponse'],
]) {
  test(`HTTP ${httpCode} ${body} from ${receiverName} is ${expectedCause ?? 'a success'}`, () => {
    assert.equal(
      slack.parseResponse({ httpCode, body }).failureCause,
      expectedCause,
    );
  });
}
