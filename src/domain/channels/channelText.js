import { getChannelName, WEBHOOK_FORMATS } from '@certleaf/domain';

import { joinParts } from '../format.js';

/** The title of a generic webhook is its host, so only the URL's end is added. */
function formatWebhookTarget({ format, url }) {
  return format === 'generic'
    ? joinParts([WEBHOOK_FORMATS.generic.name, url.match(/….+/)?.[0]])
    : url.replace('https://', '');
}

function describeEmail({ enabled, verified }) {
  if (!enabled) {
    return {
      icon: 'email-off-outline',
      tone: 'neutral',
      subtitle: 'Turned off',
    };
  }
  return verified
    ? { icon: 'email-check-outline', tone: 'ok', subtitle: 'Verified' }
    : {
        icon: 'email-alert-outline',
        tone: 'warning',
        subtitle: 'Not verified: gets no alerts',
      };
}

function describeWebhook(channel) {
  const { enabled } = channel;

  return {
    icon: getChannelName(channel) === 'Slack' ? 'slack' : 'webhook',
    tone: enabled ? 'link' : 'neutral',
    subtitle: enabled ? formatWebhookTarget(channel) : 'Turned off',
  };
}

/** Returns the {title, subtitle, icon, tone} of a channel's row. */
export function describeChannel(channel) {
  const describe = channel.kind === 'email' ? describeEmail : describeWebhook;

  return { title: getChannelName(channel), ...describe(channel) };
}
