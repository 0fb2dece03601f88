import { URL } from 'whatwg-url-minimum';
import { z } from 'zod';

const MAX_SECRET_LENGTH = 200;
// Standard Webhooks: the prefix and the Base64 of 24 to 64 bytes.
const GENERIC_SECRET_PATTERN =
  /^whsec_(?=.{32,88}$)([A-Za-z\d+/]{4})+([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/;

export const WEBHOOK_FORMATS = {
  generic: { name: 'Generic JSON', supportsSecret: true },
  slack: { name: 'Slack', supportsSecret: false },
  wecom: { name: 'WeCom', supportsSecret: false },
  feishu: { name: 'Feishu', supportsSecret: true },
  dingtalk: { name: 'DingTalk', supportsSecret: true },
};

const CHAT_SERVICES = [
  { name: 'Slack', format: 'slack', hosts: ['hooks.slack.com'] },
  {
    name: 'Discord',
    format: 'slack',
    hosts: [
      'discord.com',
      'canary.discord.com',
      'ptb.discord.com',
      'discordapp.com',
    ],
  },
  { name: 'Google Chat', format: 'slack', hosts: ['chat.googleapis.com'] },
  { name: 'WeCom', format: 'wecom', hosts: ['qyapi.weixin.qq.com'] },
  {
    name: 'Feishu',
    format: 'feishu',
    hosts: ['open.feishu.cn', 'open.larksuite.com'],
  },
  { name: 'DingTalk', format: 'dingtalk', hosts: ['oapi.dingtalk.com'] },
];

/** Returns the {name, format} of the chat service that hosts url, or null. */
export function getChatService(url) {
  const hostname = URL.parse(url)?.hostname;

  return CHAT_SERVICES.find(({ hosts }) => hosts.includes(hostname)) ?? null;
}

export function detectWebhookFormat(url) {
  return getChatService(url)?.format ?? null;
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
