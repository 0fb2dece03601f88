import { URL } from 'whatwg-url-minimum';
import { z } from 'zod';

const MAX_SECRET_LENGTH = 200;
// Standard Webhooks: the prefix and the Base64 of 24 to 64 bytes.
const GENERIC_SECRET_PATTERN =
  /^whsec_(?=.{32,88}$)([A-Za-z\d+/]{4})+([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/;

export const WEBHOOK_FORMATS = {
  generic: { name: 'Generic JSON', supportsSecret: true, hosts: [] },
  slack: { name: 'Slack', supportsSecret: false, hosts: ['hooks.slack.com'] },
  wecom: {
    name: 'WeCom',
    supportsSecret: false,
    hosts: ['qyapi.weixin.qq.com'],
  },
  feishu: {
    name: 'Feishu',
    supportsSecret: true,
    hosts: ['open.feishu.cn', 'open.larksuite.com'],
  },
  dingtalk: {
    name: 'DingTalk',
    supportsSecret: true,
    hosts: ['oapi.dingtalk.com'],
  },
};

/** Returns the format of the chat service that hosts url, or null. */
export function detectWebhookFormat(url) {
  const hostname = URL.parse(url)?.hostname;

  return (
    Object.keys(WEBHOOK_FORMATS).find(format =>
      WEBHOOK_FORMATS[format].hosts.includes(hostname),
    ) ?? null
  );
}

export const webhookFormatSchema = z.enum(Object.keys(WEBHOOK_FORMATS));

/** Returns why format cannot sign with secret, in the user's words, or null. */
export function getWebhookSecretError(format, secret) {
  if (!secret || !WEBHOOK_FORMATS[format].supportsSecret) {
    return null;
  }
  if (secret.length > MAX_SECRET_LENGTH) {
    return `A secret has at most ${MAX_SECRET_LENGTH} characters`;
  }
  return format === 'generic' && !GENERIC_SECRET_PATTERN.test(secret)
    ? 'Use whsec_ followed by 24 to 64 bytes in Base64, or generate a secret'
    : null;
}
