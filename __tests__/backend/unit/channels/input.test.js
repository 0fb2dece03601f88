import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

import {
  detectWebhookFormat,
  emailAddressSchema,
  getWebhookSecretError,
  maskWebhookUrl,
  parseWebhookUrl,
} from '@certleaf/domain';

for (const [input, expected] of [
  [' Ops@Example.com\n', 'ops@example.com'],
  ['Ops Team <ops@example.com>', 'ops@example.com'],
  ['mailto:ops@example.com', 'ops@example.com'],
  ['\u200bops+tls@example.co.uk', 'ops+tls@example.co.uk'],
  ["o'neil@example.xn--p1ai", "o'neil@example.xn--p1ai"],
]) {
  test(`emailAddressSchema reduces ${JSON.stringify(input)} to the address`, () => {
    assert.equal(emailAddressSchema.parse(input), expected);
  });
}

for (const [input, expectedMessage] of [
  ['  ', /Enter an email/],
  ['ops', /Not a valid/],
  ['ops@example', /Not a valid/],
  ['ops@example..com', /Not a valid/],
  ['a@example.com, b@example.com', /one address at a time/],
  ['a@example.com\r\nBcc: b@example.com', /one address at a time/],
  [`${'a'.repeat(250)}@example.com`, /at most 254/],
]) {
  test(`emailAddressSchema rejects ${JSON.stringify(input.slice(-40))}`, () => {
    const { error } = emailAddressSchema.safeParse(input);

    assert.match(error.issues[0].message, expectedMessage);
  });
}

test('parseWebhookUrl normalizes a pasted URL and keeps the case of its token', () => {
  assert.deepEqual(
    parseWebhookUrl(' HTTPS://Hooks.Example.com:8443/A?key=bC#top\n'),
    {
      url: 'https://hooks.example.com:8443/A?key=bC',
      host: 'hooks.example.com',
      port: 8443,
    },
  );
});

for (const [input, error] of [
  ['', 'empty'],
  ['http://example.com/hook', 'httpsRequired'],
  ['example.com/hook', 'httpsRequired'],
  ['https://', 'invalidUrl'],
  ['https://example.com/a\nb', 'invalidUrl'],
  ['https://example.com:0/', 'invalidUrl'],
  ['https://user:100%@example.com/', 'invalidUrl'],
  [`https://example.com/${'a'.repeat(2048)}`, 'urlTooLong'],
  [`https://${'%'.repeat(2048)}`, 'urlTooLong'],
  ['https://localhost/hook', 'notPublic'],
  ['https://10.0.0.1/hook', 'notPublic'],
  ['https://0x7f000001/hook', 'notPublic'],
  ['https://[::ffff:10.0.0.1]/hook', 'notPublic'],
  ['https://example.com@nas.local/hook', 'notPublic'],
  ['https://hooks.slack.com/triggers/T1/2/3', 'slackWorkflow'],
]) {
  test(`parseWebhookUrl returns ${error} for ${JSON.stringify(input.slice(0, 40))}`, () => {
    assert.deepEqual(parseWebhookUrl(input), { error });
  });
}

for (const [url, expected] of [
  [
    'https://hooks.slack.com/services/T01/B02/abcdk9Qz',
    'https://hooks.slack.com/…k9Qz',
  ],
  ['https://example.com/t0ken', 'https://example.com/…'],
  ['https://user:password@example.com:8443/', 'https://example.com:8443/…'],
]) {
  test(`maskWebhookUrl returns ${expected}`, () => {
    assert.equal(maskWebhookUrl(url), expected);
  });
}

for (const [url, expected] of [
  ['https://hooks.slack.com/services/T/B/x', 'slack'],
  ['https://discord.com/api/webhooks/1/token', 'slack'],
  ['https://chat.googleapis.com/v1/spaces/A/messages?key=1', 'slack'],
  ['https://qyapi.weixin.qq.com/cgi-bin/webhook/send?key=1', 'wecom'],
  ['https://open.larksuite.com/open-apis/bot/v2/hook/1', 'feishu'],
  ['https://oapi.dingtalk.com/robot/send?access_token=1', 'dingtalk'],
  ['https://hooks.slack.com.example.com/', null],
  ['hooks', null],
]) {
  test(`detectWebhookFormat returns ${expected} for ${url}`, () => {
    assert.equal(detectWebhookFormat(url), expected);
  });
}

for (const byteCount of [24, 32, 64]) {
  test(`a generic secret of ${byteCount} bytes is accepted`, () => {
    const secret = `whsec_${randomBytes(byteCount).toString('base64')}`;

    assert.equal(getWebhookSecretError('generic', secret), null);
  });
}

for (const secret of [
  'password',
  'whsec_c2hvcnQ=',
  `whsec_${'!'.repeat(32)}`,
]) {
  test(`the generic secret ${secret} is rejected with the expected form`, () => {
    assert.match(getWebhookSecretError('generic', secret), /whsec_/);
  });
}
