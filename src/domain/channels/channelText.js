import {
  getChannelName,
  LIMITS,
  MINUTE_MS,
  SECOND_MS,
  formatCount,
  WEBHOOK_FORMATS,
} from '@certleaf/domain';

export function formatMaskedUrl({ url }) {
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

/** Returns the remaining lifetime of a code, and the wait for the next one. */
export function describeCodeAge(sentAt, nowMs) {
  const ageMs = Math.max(nowMs - sentAt, 0);
  const remainingMs = Math.max(LIMITS.verificationCodeLifetimeMs - ageMs, 0);
  const resendDelayMs = Math.max(LIMITS.verificationCodeIntervalMs - ageMs, 0);

  return {
    remainingShare: remainingMs / LIMITS.verificationCodeLifetimeMs,
    expiryText:
      remainingMs > 0
        ? `It expires in ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}.`
        : 'It has expired. Send a new one.',
    resendDelaySeconds: Math.ceil(resendDelayMs / SECOND_MS),
  };
}
