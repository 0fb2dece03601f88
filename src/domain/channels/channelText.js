import {
  formatCount,
  formatList,
  getChannelName,
  getChannelTargetName,
  isChannelActive,
  isInChannelScope,
  WEBHOOK_FORMATS,
} from '@certleaf/domain';

import { joinParts } from '../format.js';

/** A channel that is turned off is not expected to deliver. */
export function isChannelFailing(channel) {
  return isChannelActive(channel) && channel.failure !== null;
}

/** Returns "all certificates" or "Acme and Birch only". */
function formatScope({ tags }) {
  return tags.length === 0 ? 'all certificates' : `${formatList(tags)} only`;
}

/** Returns the {text, tone} that says how many of certificates a channel with tags covers. */
export function describeScope(tags, certificates) {
  if (tags.length === 0) {
    return {
      text: 'It gets the alerts of all certificates. Choose tags to limit it.',
      tone: 'muted',
    };
  }
  const taggedCount = certificates.filter(certificate =>
    isInChannelScope({ tags }, certificate),
  ).length;
  if (taggedCount === 0) {
    const subject = tags.length === 1 ? 'this tag' : 'these tags';
    return {
      text: `No certificate has ${subject}, so it gets no alerts yet.`,
      tone: 'warning',
    };
  }
  return {
    text: `It gets the alerts of ${taggedCount} of your ${formatCount(certificates.length, 'certificate')}.`,
    tone: 'muted',
  };
}

/** Returns what the row's title does not say about the receiver. */
function formatWebhookTarget(channel) {
  const { format, name, url } = channel;
  if (name !== null) {
    return getChannelTargetName(channel);
  }
  const urlSuffix = url.match(/….+/)?.[0];
  return format === 'generic'
    ? joinParts([WEBHOOK_FORMATS.generic.name, urlSuffix])
    : urlSuffix && `URL ${urlSuffix}`;
}

function describeEmail(channel) {
  const { address, enabled, name, verified } = channel;
  const target = name !== null && address;
  if (!enabled) {
    return {
      icon: 'email-off-outline',
      tone: 'neutral',
      subtitle: joinParts([target, 'Turned off']),
    };
  }
  return verified
    ? {
        icon: 'email-check-outline',
        tone: 'ok',
        subtitle: joinParts([target, 'Verified', formatScope(channel)]),
      }
    : {
        icon: 'email-alert-outline',
        tone: 'warning',
        subtitle: joinParts([target, 'Not verified: gets no alerts']),
      };
}

function describeWebhook(channel) {
  const { enabled } = channel;

  return {
    icon: getChannelTargetName(channel) === 'Slack' ? 'slack' : 'webhook',
    tone: enabled ? 'link' : 'neutral',
    subtitle: enabled
      ? joinParts([
          formatWebhookTarget(channel) ?? 'Webhook',
          formatScope(channel),
        ])
      : 'Turned off',
  };
}

/** Returns the {title, subtitle, icon, tone} of a channel's row. */
export function describeChannel(channel) {
  const describe = channel.kind === 'email' ? describeEmail : describeWebhook;

  return {
    title: getChannelName(channel),
    ...describe(channel),
    ...(isChannelFailing(channel) && { tone: 'danger' }),
  };
}
