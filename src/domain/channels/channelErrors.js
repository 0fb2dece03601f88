import {
  formatCount,
  getWebhookUrlErrorMessage,
  LIMITS,
} from '@certleaf/domain';

import { getErrorMessage } from '../errors/errorMessages.js';
import { formatDate, formatTime } from '../format.js';
import { describeFailureCause } from './failureCauses.js';

/** For the snackbar: on a small screen, the field with the error can be out of view. */
export const INVALID_FIELD_MESSAGE = 'Check the marked field first.';

const ATTEMPT_LIMIT_MESSAGE = 'Too many wrong tries. Send a new code.';

/** Returns the user-facing message for an error of a channel function. */
export function getChannelErrorMessage(error) {
  const { reason, details } = error;

  switch (reason) {
    case 'duplicate':
      return 'You’ve already added this one.';
    case 'limitExceeded':
      return `You can have ${LIMITS.maxEmailCount} email addresses and ${LIMITS.maxWebhookCount} webhooks. Remove one first.`;
    case 'channelNotFound':
      return 'This channel was removed.';
    case 'channelDisabled':
      return 'This channel is turned off. Turn it on first.';
    case 'notVerified':
      return 'Verify this address first.';
    case 'invalidSecret':
      return 'The saved secret doesn’t suit this format. Replace or remove it.';
    case 'wrongCode':
      return details.remainingAttemptCount > 0
        ? `That code isn’t right. ${formatCount(details.remainingAttemptCount, 'try', 'tries')} left.`
        : ATTEMPT_LIMIT_MESSAGE;
    case 'attemptLimit':
      return ATTEMPT_LIMIT_MESSAGE;
    case 'codeExpired':
      return 'That code has expired. Send a new one.';
    case 'codeTooSoon':
      return 'A code was just sent to this address. Try again in a minute.';
    case 'codeLimit':
      return `That’s the limit of ${details.limit} codes a day. Try again after ${formatTime(details.retryAt)} on ${formatDate(details.retryAt)}.`;
    case 'codeNotSent':
      return `The code couldn’t be sent. ${describeFailureCause(details.failureCause).hint}`;
    default:
      return getWebhookUrlErrorMessage(reason) ?? getErrorMessage(error);
  }
}
