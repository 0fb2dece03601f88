// Three bytes each in UTF-8 stay within a file name's 255.
const MAX_SUBJECT_LENGTH = 70;

/** Returns "certleaf-status-Acme-2027-01-09.csv". date is a moment. */
export function formatFileName(subject, date, extension) {
  const words = subject
    .slice(0, MAX_SUBJECT_LENGTH)
    .match(/[\p{L}\p{M}\p{N}_.]+/gu);
  return `certleaf-${words.join('-')}-${date.format('YYYY-MM-DD')}.${extension}`;
}
