export const FREE_SLOT_COUNT = 3;

/** The non-consumable store products. productId is the same in both stores. */
export const PRODUCTS = [
  { productId: 'slots_5', kind: 'slots', slotsAdded: 5 },
  { productId: 'slots_20', kind: 'slots', slotsAdded: 20 },
  { productId: 'slots_100', kind: 'slots', slotsAdded: 100 },
  { productId: 'slots_500', kind: 'slots', slotsAdded: 500 },
  { productId: 'pro', kind: 'pro', slotsAdded: 0 },
];
