/** Crockford's Base32. A code of 32 characters has 160 bits. */
export const RECOVERY_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 32;

const FORMATTED_CODE_PATTERN =
  /(?:^|\s)([0-9A-Z]{4}(?:-[0-9A-Z]{4}){7})(?![\w-])/;

export function formatRecoveryCode(normalizedCode) {
  return normalizedCode.match(/.{1,4}/g).join('-');
}

/**
 * Returns the code in text in upper case, without separators, and with the
 * digits for which O, I and L stand. A formatted code may have words around it.
 */
export function normalizeRecoveryCode(text) {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  return (FORMATTED_CODE_PATTERN.exec(upperCaseText)?.[1] ?? upperCaseText)
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
