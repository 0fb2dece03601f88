const REDACTED = '[redacted]';
const MAX_TEXT_LENGTH = 1000;
const WORD_PATTERN = /[^\s"`<>(){},;]+/g;
const URL_PATTERN = /\b[a-z]{2,16}:\/\/\S+/gi;
const RECOVERY_CODE_PATTERN = /\b\w{4}([\s-]+\w{4}){7,}\b/g;
const SENSITIVE_WORD_PATTERNS = [
  // A host name, an IPv4 address, an email address or a JWT.
  /[^.][.@][^.]/,
  // An IPv6 address or host:port.
  /:[\da-f:]/i,
  // A uid, token, secret or fingerprint.
  /[\w+/=-]{20}/,
  // An email verification code.
  /\d{6}/,
];

/** Replaces every word of text that could be a URL, host, email address, token or code. */
export function scrubText(text) {
  return text
    .replace(URL_PATTERN, REDACTED)
    .replace(RECOVERY_CODE_PATTERN, REDACTED)
    .replace(WORD_PATTERN, word =>
      SENSITIVE_WORD_PATTERNS.some(pattern => pattern.test(word))
        ? REDACTED
        : word,
    )
    .slice(0, MAX_TEXT_LENGTH);
}

/** Returns a Sentry event without its free-form fields and with its messages scrubbed. */
export function scrubCrashReport(event) {
  const { breadcrumbs, extra, logentry, request, user, ...report } = event;
  return {
    ...report,
    message: report.message && scrubText(report.message),
    exception: report.exception && {
      values: report.exception.values.map(exception => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}
