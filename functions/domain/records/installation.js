import { FREE_SLOT_COUNT } from '../products.js';
import { readRecord } from './record.js';
import { DEFAULT_SETTINGS, readSettings } from './settings.js';

export const INSTALLATION_DEFAULTS = {
  // The uid of the anonymous Firebase user.
  id: null,
  // Changes when the cloud data is deleted, which invalidates the app's cache.
  createdAt: null,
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
  // The API returns it beside the installation.
  settings: DEFAULT_SETTINGS,
};

export function readInstallation(storedInstallation) {
  const installation = readRecord(INSTALLATION_DEFAULTS, storedInstallation);
  return { ...installation, settings: readSettings(installation.settings) };
}

/** Returns installation as the API returns it and the app caches it. */
export function toPublicInstallation(installation) {
  const { settings, ...publicFields } = installation;
  return publicFields;
}
