import { verifyPurchaseRequestSchema } from '@certleaf/domain';
import { verifyPurchase } from './verifyPurchase.js';

export const purchaseCallables = {
  verifyPurchase: {
    schema: verifyPurchaseRequestSchema,
    handler: verifyPurchase,
  },
};
