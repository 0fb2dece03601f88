import { randomUUID } from 'node:crypto';

import {
  getEntitlements,
  RequestError,
  transferPurchase,
} from '@certleaf/domain';

import { writeSlotChanges } from '../certificates/slotLimit.js';
import { getInstallation } from './getInstallation.js';
import { hashRecoveryCode } from './recoveryCodes.js';
import { resumeChecks } from './suspension.js';

/**
 * Throws if installation, which may be null, has certificates or channels. A
 * transfer keeps its purchases and replaces its settings.
 */
async function assertEmpty(transaction, installation) {
  const channels = await transaction.listChannels();
  if (installation?.certificateCount > 0 || channels.length > 0) {
    throw new RequestError(
      'failed-precondition',
      'installationNotEmpty',
      'The calling installation has certificates or channels.',
    );
  }
}

/**
 * Once this commits, neither installation is checked, sends or can be edited,
 * and a job guarantees the rest of the transfer. Returns false, and writes
 * nothing, if the source no longer has recoveryCodeHash.
 */
async function writeStart(transaction, transfer, recoveryCodeHash, nowMs) {
  const { source, target } = transaction;
  const sourceInstallation = await source.getInstallation();
  if (sourceInstallation?.recoveryCodeHash !== recoveryCodeHash) {
    return false;
  }
  const targetInstallation = await target.getInstallation();
  await assertEmpty(target, targetInstallation);

  for (const purchase of await source.listPurchases()) {
    transaction.setPurchase(transferPurchase(purchase, transfer));
  }
  transaction.setMarkers({
    ...sourceInstallation,
    id: transfer.targetId,
    createdAt: nowMs,
    transferredAt: nowMs,
    lastSyncedAt: nowMs,
    isSuspended: false,
    pushToken: targetInstallation?.pushToken ?? null,
  });
  target.queueJob('transfer', { installationId: transfer.targetId }, nowMs);
  return true;
}

async function startTransfer(
  adapters,
  { sourceId, targetId },
  recoveryCodeHash,
) {
  const { clock, transfers } = adapters;
  const transfer = {
    id: randomUUID(),
    sourceId,
    targetId,
    movedCount: 0,
    documentCount: await transfers.countDocuments(sourceId),
  };
  return transfers.runTransaction(transfer, transaction =>
    writeStart(transaction, transfer, recoveryCodeHash, clock.getNowMs()),
  );
}

async function writeEnd(transaction, nowMs) {
  const { target } = transaction;
  const installation = await transaction.getTargetInstallation();
  if (!installation) {
    return;
  }
  const entitlements = getEntitlements(await target.listPurchases());
  const certificates = await target.listCertificates();

  resumeChecks(target, certificates, nowMs);
  writeSlotChanges(target, certificates, entitlements.slotTotal, nowMs);
  transaction.removeMarkers({ ...installation, ...entitlements });
}

/** Does nothing unless installationId is part of a transfer. Calls may overlap. */
export async function finishTransfer({ clock, transfers }, installationId) {
  const transfer = await transfers.getTransfer(installationId);
  if (transfer) {
    await transfers.moveDocuments(transfer);
    await transfers.runTransaction(transfer, transaction =>
      writeEnd(transaction, clock.getNowMs()),
    );
  }
}

/**
 * The first commit of a transfer gives targetId the recoveryCodeHash, so a
 * repeated request finds targetId as sourceId, and only finishes the transfer.
 */
export async function transferInstallation(adapters, targetId, request) {
  const recoveryCodeHash = hashRecoveryCode(request.recoveryCode);
  const sourceId =
    await adapters.transfers.findInstallationId(recoveryCodeHash);
  if (sourceId === null) {
    throw new RequestError(
      'permission-denied',
      'invalidRecoveryCode',
      'No installation has this recoveryCode.',
    );
  }
  await finishTransfer(adapters, sourceId);

  if (sourceId !== targetId) {
    const isStarted = await startTransfer(
      adapters,
      { sourceId, targetId },
      recoveryCodeHash,
    );
    if (!isStarted) {
      return transferInstallation(adapters, targetId, request);
    }
    await finishTransfer(adapters, targetId);
  }
  const { installation } = await getInstallation(adapters, targetId);
  return { installation };
}

export function runTransferJob(adapters, { installationId }) {
  return finishTransfer(adapters, installationId);
}
