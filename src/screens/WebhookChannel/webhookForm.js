import {
  detectWebhookFormat,
  getWebhookSecretError,
  getWebhookUrlErrorMessage,
  parseWebhookUrl,
  WEBHOOK_FORMATS,
} from '@certleaf/domain';

export const SETUP_TEXT_BY_FORMAT = {
  generic: {
    description:
      'For your own system. Each message is one JSON request with all new alerts.',
    secretHint:
      'Lets your system check that a request came from Certleaf (Standard Webhooks).',
    secretPlaceholder: 'whsec_…',
  },
  slack: {
    description:
      'Also for Discord, Google Chat, Mattermost and Rocket.Chat. Add an incoming webhook for a channel there and copy its URL.',
  },
  wecom: {
    description:
      'In the group’s settings, add a group robot and copy its webhook URL.',
  },
  feishu: {
    description:
      'In the Feishu or Lark group’s settings, add a custom bot and copy its webhook URL.',
    secretHint:
      'Needed if signature verification is on in the bot’s security settings.',
  },
  dingtalk: {
    description:
      'In the group’s settings, add a custom robot and copy its webhook URL.',
    secretHint:
      'Needed if the robot is secured by signing. If by keyword, allow “Certleaf”.',
    secretPlaceholder: 'SEC…',
  },
};

/**
 * The app never holds a saved URL or secret. In the form, an empty url or
 * secret keeps the saved one, and a secret of null removes it.
 */
export function createWebhookForm(channel) {
  return { url: '', format: channel?.format ?? 'generic', secret: '' };
}

/** Returns the fields for addWebhook, or with channel for updateChannel. */
export function getWebhookChanges({ url, format, secret }, channel) {
  const changes = {};
  if (url.trim() !== '') {
    changes.url = url.trim();
  }
  if (format !== channel?.format) {
    changes.format = format;
  }
  if (secret === null) {
    changes.secret = null;
  } else if (secret.trim() !== '' && WEBHOOK_FORMATS[format].supportsSecret) {
    changes.secret = secret.trim();
  }
  return changes;
}

/** Returns whether saving would delete a secret that the user has not removed. */
export function isSecretDeletedByFormat({ format, secret }, channel) {
  return (
    Boolean(channel?.hasSecret) &&
    secret !== null &&
    !WEBHOOK_FORMATS[format].supportsSecret
  );
}

/** Returns the error message, or null, for each field. */
export function getWebhookFormErrors({ url, format, secret }, channel) {
  const { error } = parseWebhookUrl(url);
  const keepsSavedUrl = error === 'empty' && channel !== null;
  const urlFormat = detectWebhookFormat(keepsSavedUrl ? channel.url : url);

  return {
    url: error && !keepsSavedUrl ? getWebhookUrlErrorMessage(error) : null,
    format:
      urlFormat && urlFormat !== format
        ? `This URL only accepts the ${WEBHOOK_FORMATS[urlFormat].name} format`
        : null,
    secret: getWebhookSecretError(format, secret?.trim()),
  };
}

/** Hex digits are valid Base64, so two random uuids give a key of 48 bytes. */
export function generateWebhookSecret(createId) {
  return `whsec_${createId()}${createId()}`.replaceAll('-', '');
}
