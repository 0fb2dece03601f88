import { FREE_SLOT_COUNT } from '../products.js';
import { readRecord } from './record.js';
import { DEFAULT_SETTINGS, readSettings } from './settings.js';

export const INSTALLATION_DEFAULTS = {
  // The uid of the anonymous Firebase user.
  id: null,
  // Changes after a deletion or a transfer, which invalidates the app's cache.
  createdAt: null,
  // When another installation's data was transferred to it.
  transferredAt: null,
  // The token of the app's PushGateway.
  pushToken: null,
  // Whether a held, unrefunded purchase is PRO.
  proOwned: false,
  // The free slots plus those of the held, unrefunded packs.
  slotTotal: FREE_SLOT_COUNT,
  // The productId of each held, unrefunded purchase.
  ownedProductIds: [],
  // The number of certificate records, paused ones included.
  certificateCount: 0,
  // When the recovery code was created; null without one.
  recoveryCodeCreatedAt: null,
  // The API returns it beside the installation.
  settings: DEFAULT_SETTINGS,
  // The SHA-256 of the normalized recovery code. Backend only.
  recoveryCodeHash: null,
  // When getInstallation was last called; see shouldRecordSync. Backend only.
  lastSyncedAt: null,
  // Whether its certificates have no nextCheckAt until a sync. Backend only.
  isSuspended: false,
};

export function readInstallation(storedInstallation) {
  const installation = readRecord(INSTALLATION_DEFAULTS, storedInstallation);
  return { ...installation, settings: readSettings(installation.settings) };
}

/** Returns installation as the API returns it and the app caches it. */
export function toPublicInstallation(installation) {
  const {
    settings,
    recoveryCodeHash,
    lastSyncedAt,
    isSuspended,
    ...publicFields
  } = installation;
  return publicFields;
}
