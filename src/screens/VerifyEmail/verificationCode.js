import { formatCount, LIMITS, MINUTE_MS, SECOND_MS } from '@certleaf/domain';

/** Returns the digits of text. Added digits that overflow it start a new code. */
export function parseCodeInput(text, previousCode) {
  const length = LIMITS.verificationCodeLength;
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const startIndex = digits.length > length ? previousCode.length : 0;

  return digits.slice(startIndex, startIndex + length);
}

/** Returns the remaining lifetime of a code, and the delay before a resend. */
export function describeCodeAge(sentAt, nowMs) {
  const ageMs = Math.max(nowMs - sentAt, 0);
  const remainingMs = Math.max(LIMITS.verificationCodeLifetimeMs - ageMs, 0);
  const resendDelayMs = Math.max(LIMITS.verificationCodeIntervalMs - ageMs, 0);

  return {
    remainingRatio: remainingMs / LIMITS.verificationCodeLifetimeMs,
    expiryText:
      remainingMs > 0
        ? `It expires in ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}.`
        : 'It has expired. Send a new one.',
    resendDelaySeconds: Math.ceil(resendDelayMs / SECOND_MS),
  };
}
