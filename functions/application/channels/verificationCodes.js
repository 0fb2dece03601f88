import { randomInt, randomUUID } from 'node:crypto';

import { LIMITS, RequestError } from '@certleaf/domain';
import { compare, hash } from 'bcryptjs';

import { assertChannelExists, toPublicChannel } from './channelRecord.js';
import {
  consumeCodeQuota,
  releaseCodeQuota,
  releaseVerifiedCodes,
} from './codeQuota.js';
import { buildVerificationMail } from './mail/verificationMail.js';

const BCRYPT_COST = 10;

function generateCode() {
  const length = LIMITS.verificationCodeLength;

  return String(randomInt(10 ** length)).padStart(length, '0');
}

/**
 * Stores emailChannel with the hash of a new code. The result goes to
 * deliverCode once the transaction has committed.
 */
export async function issueCode(
  transaction,
  installationId,
  emailChannel,
  nowMs,
) {
  const previousChannel = await transaction.getChannel(emailChannel.id);
  await consumeCodeQuota(
    transaction,
    installationId,
    emailChannel.address,
    nowMs,
  );
  const code = generateCode();
  const channel = {
    ...emailChannel,
    verified: false,
    verifyCodeHash: await hash(code, BCRYPT_COST),
    verifyCodeSentAt: nowMs,
    verifyAttemptCount: 0,
  };
  transaction.setChannel(channel);

  return { channel, previousChannel, code };
}

async function revertCode(
  transaction,
  installationId,
  { channel, previousChannel },
) {
  const { id, address, verifyCodeHash, verifyCodeSentAt } = channel;
  const storedChannel = await transaction.getChannel(id);
  // A code with verifyAttemptCount above 0 is not reverted, and stays counted.
  const isUnused =
    storedChannel?.verifyCodeHash === verifyCodeHash &&
    storedChannel.verifyAttemptCount === 0;
  if (!isUnused) {
    return;
  }

  await releaseCodeQuota(
    transaction,
    installationId,
    address,
    verifyCodeSentAt,
  );
  if (previousChannel) {
    transaction.setChannel(previousChannel);
  } else {
    transaction.deleteChannel(id);
  }
}

/** Mails the code of issueCode. If that fails, it reverts issueCode and throws. */
export async function deliverCode(adapters, installationId, issuedCode) {
  const { failureCause, errorCode } = await adapters.mailer.sendMail({
    id: randomUUID(),
    address: issuedCode.channel.address,
    ...buildVerificationMail(issuedCode.code),
  });
  if (failureCause === null) {
    return;
  }

  adapters.logger.warn('Verification mail failed', {
    installationId,
    failureCause,
    errorCode,
  });
  await adapters.installations.runTransaction(installationId, transaction =>
    revertCode(transaction, installationId, issuedCode),
  );
  throw new RequestError(
    'failed-precondition',
    'codeNotSent',
    `The verification mail failed with cause ${failureCause}.`,
    { failureCause },
  );
}

function assertCodeUsable({ verifyAttemptCount, verifyCodeSentAt }, nowMs) {
  const limit = LIMITS.maxVerificationAttemptCount;
  if (verifyAttemptCount >= limit) {
    throw new RequestError(
      'resource-exhausted',
      'attemptLimit',
      `A code allows at most ${limit} attempts.`,
      { limit },
    );
  }
  if (nowMs >= verifyCodeSentAt + LIMITS.verificationCodeLifetimeMs) {
    throw new RequestError(
      'failed-precondition',
      'codeExpired',
      'code has expired.',
    );
  }
}

/** The transaction serializes concurrent guesses, so each one is counted. */
async function applyAttempt(
  transaction,
  installationId,
  { channelId, code },
  nowMs,
) {
  const channel = await transaction.getChannel(channelId);
  assertChannelExists(channel, channelId, 'email');
  if (channel.verified) {
    return channel;
  }
  assertCodeUsable(channel, nowMs);

  const nextChannel = (await compare(code, channel.verifyCodeHash))
    ? { ...channel, verified: true, verifyCodeHash: null }
    : { ...channel, verifyAttemptCount: channel.verifyAttemptCount + 1 };
  if (nextChannel.verified) {
    await releaseVerifiedCodes(
      transaction,
      installationId,
      channel.address,
      nowMs,
    );
  }
  transaction.setChannel(nextChannel);
  return nextChannel;
}

export async function verifyEmail(adapters, installationId, request) {
  const channel = await adapters.installations.runTransaction(
    installationId,
    transaction =>
      applyAttempt(
        transaction,
        installationId,
        request,
        adapters.clock.getNowMs(),
      ),
  );
  if (!channel.verified) {
    throw new RequestError(
      'invalid-argument',
      'wrongCode',
      'code does not match.',
      {
        remainingAttemptCount:
          LIMITS.maxVerificationAttemptCount - channel.verifyAttemptCount,
      },
    );
  }
  return { channel: toPublicChannel(channel) };
}
