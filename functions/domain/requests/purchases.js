import { z } from 'zod';

import { PRODUCTS } from '../products.js';

export const verifyPurchaseRequestSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  productId: z.enum(PRODUCTS.map(product => product.productId)),
  // An App Store transaction id or a Play purchase token. It becomes a URL path
  // segment, so it must not be "." or "..".
  transactionId: z.string().regex(/^[\w-][\w.:=-]{0,2047}$/),
  appAccountToken: z.uuid().nullish(),
  // True when the app found the transaction by itself, without a user's action.
  isRecovery: z.boolean().optional(),
});
