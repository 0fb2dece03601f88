import { createHash, randomInt } from 'node:crypto';

import {
  formatRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_ALPHABET,
  RECOVERY_CODE_LENGTH,
} from '@certleaf/domain';

import { getOrBuildInstallation } from './installationRecord.js';

function generateRecoveryCode() {
  const characters = Array.from(
    { length: RECOVERY_CODE_LENGTH },
    () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)],
  );
  return formatRecoveryCode(characters.join(''));
}

/** 160 random bits need neither a salt nor a slow hash. */
export function hashRecoveryCode(recoveryCode) {
  return createHash('sha256')
    .update(normalizeRecoveryCode(recoveryCode))
    .digest('hex');
}

/** Replaces the previous code. Only the response holds the new one. */
export function createRecoveryCode({ clock, installations }, installationId) {
  return installations.runTransaction(installationId, async transaction => {
    const nowMs = clock.getNowMs();
    const recoveryCode = generateRecoveryCode();
    transaction.setInstallation({
      ...(await getOrBuildInstallation(transaction, installationId, nowMs)),
      recoveryCodeCreatedAt: nowMs,
      recoveryCodeHash: hashRecoveryCode(recoveryCode),
    });
    return { recoveryCode };
  });
}
