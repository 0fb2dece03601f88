import { createHash } from 'node:crypto';

import { DAY_MS, LIMITS, RequestError, SECOND_MS } from '@certleaf/domain';

function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

/**
 * Returns the installation's and the mailbox's codes of the last 24 hours.
 * ops+1@ and ops+2@ reach one mailbox, so they share a quota.
 */
async function readQuotas(transaction, installationId, address, nowMs) {
  const quotas = [];
  for (const key of [installationId, address.replace(/\+.*@/, '@')]) {
    const id = hashText(key);
    const issuedCodes = await transaction.getIssuedCodes(id);
    quotas.push({
      id,
      issuedCodes: issuedCodes.filter(code => code.issuedAt > nowMs - DAY_MS),
    });
  }
  return quotas;
}

function assertBelowDailyLimit({ issuedCodes }) {
  const limit = LIMITS.maxVerificationCodesPerDay;
  if (issuedCodes.length >= limit) {
    throw new RequestError(
      'resource-exhausted',
      'codeLimit',
      `An installation or address gets at most ${limit} codes a day.`,
      { limit, retryAt: issuedCodes[0].issuedAt + DAY_MS },
    );
  }
}

function assertIntervalElapsed({ issuedCodes }, addressHash, nowMs) {
  const intervalMs = LIMITS.verificationCodeIntervalMs;
  const lastCode = issuedCodes.findLast(
    code => code.addressHash === addressHash,
  );
  if (lastCode && nowMs < lastCode.issuedAt + intervalMs) {
    throw new RequestError(
      'resource-exhausted',
      'codeTooSoon',
      `An address gets at most one code in ${intervalMs / SECOND_MS} seconds.`,
      { retryAt: lastCode.issuedAt + intervalMs },
    );
  }
}

/** Counts one code for address, or throws if that would exceed a limit. */
export async function consumeCodeQuota(
  transaction,
  installationId,
  address,
  issuedAt,
) {
  const quotas = await readQuotas(
    transaction,
    installationId,
    address,
    issuedAt,
  );
  const [installationQuota] = quotas;
  const addressHash = hashText(address);
  quotas.forEach(assertBelowDailyLimit);
  assertIntervalElapsed(installationQuota, addressHash, issuedAt);

  for (const { id, issuedCodes } of quotas) {
    transaction.setIssuedCodes(
      id,
      [...issuedCodes, { addressHash, issuedAt }],
      issuedAt,
    );
  }
}

/** Reverts consumeCodeQuota for a code that could not be sent. */
export async function releaseCodeQuota(
  transaction,
  installationId,
  address,
  issuedAt,
) {
  const quotas = await readQuotas(
    transaction,
    installationId,
    address,
    issuedAt,
  );

  for (const { id, issuedCodes } of quotas) {
    const otherCodes = issuedCodes.filter(code => code.issuedAt !== issuedAt);
    transaction.setIssuedCodes(id, otherCodes, issuedAt);
  }
}

/**
 * Removes the codes of a verified address from the installation's quota, so
 * that maxEmailCount addresses can be added in a day. The mailbox's stays.
 */
export async function releaseVerifiedCodes(
  transaction,
  installationId,
  address,
  nowMs,
) {
  const [{ id, issuedCodes }] = await readQuotas(
    transaction,
    installationId,
    address,
    nowMs,
  );
  const addressHash = hashText(address);

  transaction.setIssuedCodes(
    id,
    issuedCodes.filter(code => code.addressHash !== addressHash),
    nowMs,
  );
}
