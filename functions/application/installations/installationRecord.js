import { DEFAULT_SETTINGS, FREE_SLOT_COUNT } from '@certleaf/domain';

const SCHEMA_VERSION = 1;

export function createInstallation(id, nowMs) {
  return {
    id,
    pushToken: null,
    createdAt: nowMs,
    proOwned: false,
    slotTotal: FREE_SLOT_COUNT,
    ownedProductIds: [],
    certificateCount: 0,
    settings: DEFAULT_SETTINGS,
    schemaVersion: SCHEMA_VERSION,
  };
}

export function toPublicInstallation(installation) {
  const { settings, schemaVersion, ...publicFields } = installation;
  return publicFields;
}
