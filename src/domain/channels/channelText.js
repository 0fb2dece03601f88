import { getChannelName, WEBHOOK_FORMATS } from '@certleaf/domain';

function formatMaskedUrl({ url }) {
  return url.replace('https://', '');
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
  const { enabled, format } = channel;
  // The title of a generic webhook is its host already.
  const target =
    format === 'generic'
      ? WEBHOOK_FORMATS.generic.name
      : formatMaskedUrl(channel);

  return {
    icon: format === 'slack' ? 'slack' : 'webhook',
    tone: enabled ? 'link' : 'neutral',
    subtitle: enabled ? target : 'Turned off',
  };
}

/** Returns the {title, subtitle, icon, tone} of a channel's row. */
export function describeChannel(channel) {
  const describe = channel.kind === 'email' ? describeEmail : describeWebhook;

  return { title: getChannelName(channel), ...describe(channel) };
}
