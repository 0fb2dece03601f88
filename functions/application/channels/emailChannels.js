import { randomBytes, randomUUID } from 'node:crypto';

import { createRecord, EMAIL_CHANNEL_DEFAULTS } from '@certleaf/domain';

import {
  assertChannelAllowed,
  assertChannelEnabled,
  assertChannelExists,
  NEW_TARGET_FIELDS,
  toPublicChannel,
} from './channelRecord.js';
import { deliverCode, issueCode } from './verificationCodes.js';

function createAddressFields(address) {
  return {
    ...NEW_TARGET_FIELDS,
    address,
    enabled: true,
    unsubscribeToken: randomBytes(32).toString('hex'),
  };
}

/**
 * Stores getNextChannel(stored channel or null) with a new code, and mails the
 * code. When getNextChannel returns null, nothing is stored or sent.
 */
async function saveWithNewCode(
  adapters,
  installationId,
  channelId,
  getNextChannel,
) {
  const issuedCode = await adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const storedChannel = await transaction.getChannel(channelId);
      const channel = getNextChannel(storedChannel);
      if (channel === null) {
        return { channel: storedChannel };
      }
      await assertChannelAllowed(transaction, channel);
      return issueCode(
        transaction,
        installationId,
        channel,
        adapters.clock.getNowMs(),
      );
    },
  );

  if (issuedCode.code) {
    await deliverCode(adapters, installationId, issuedCode);
  }
  return { channel: toPublicChannel(issuedCode.channel) };
}

export function addEmail(
  adapters,
  installationId,
  { id = randomUUID(), address, ...commonFields },
) {
  const channel = createRecord(EMAIL_CHANNEL_DEFAULTS, {
    id,
    createdAt: adapters.clock.getNowMs(),
    ...commonFields,
    ...createAddressFields(address),
  });

  return saveWithNewCode(adapters, installationId, id, storedChannel =>
    storedChannel ? null : channel,
  );
}

export function changeEmailAddress(
  adapters,
  installationId,
  { channelId, address, ...commonFields },
) {
  return saveWithNewCode(adapters, installationId, channelId, channel => {
    assertChannelExists(channel, channelId, 'email');
    return channel.address === address
      ? null
      : { ...channel, ...commonFields, ...createAddressFields(address) };
  });
}

export function sendVerificationCode(adapters, installationId, { channelId }) {
  return saveWithNewCode(adapters, installationId, channelId, channel => {
    assertChannelExists(channel, channelId, 'email');
    assertChannelEnabled(channel);
    return channel.verified ? null : channel;
  });
}
