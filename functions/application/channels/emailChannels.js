import { randomBytes, randomUUID } from 'node:crypto';

import { createRecord, EMAIL_CHANNEL_DEFAULTS } from '@certleaf/domain';

import {
  applyRepeatedAdd,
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
 * getUpdate(storedChannel), where storedChannel may be null, returns {channel,
 * needsCode}. Stores that channel, and with needsCode mails it a new code.
 */
async function saveEmailChannel(
  adapters,
  installationId,
  channelId,
  getUpdate,
) {
  const issuedCode = await adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const { channel, needsCode } = getUpdate(
        await transaction.getChannel(channelId),
      );
      if (!needsCode) {
        transaction.setChannel(channel);
        return { channel };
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

  return saveEmailChannel(adapters, installationId, id, storedChannel => ({
    channel: storedChannel ? applyRepeatedAdd(storedChannel, channel) : channel,
    needsCode: !storedChannel,
  }));
}

export function changeEmailAddress(
  adapters,
  installationId,
  { channelId, address, ...commonFields },
) {
  return saveEmailChannel(adapters, installationId, channelId, channel => {
    assertChannelExists(channel, channelId, 'email');
    const needsCode = channel.address !== address;
    return {
      channel: {
        ...channel,
        ...commonFields,
        ...(needsCode && createAddressFields(address)),
      },
      needsCode,
    };
  });
}

export function sendVerificationCode(adapters, installationId, { channelId }) {
  return saveEmailChannel(adapters, installationId, channelId, channel => {
    assertChannelExists(channel, channelId, 'email');
    assertChannelEnabled(channel);
    return { channel, needsCode: !channel.verified };
  });
}
