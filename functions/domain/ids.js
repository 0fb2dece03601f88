import { v5 as createUuidV5 } from 'uuid';

const UUID_NAMESPACE = '6f1d3c0e-8a47-4b52-9e1b-27c5d0a4f936';

/** Returns the same uuid for the same values. */
export function deriveUuid(...values) {
  return createUuidV5(JSON.stringify(values), UUID_NAMESPACE);
}
