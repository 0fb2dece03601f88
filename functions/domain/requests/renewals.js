import { z } from 'zod';

import { certificateRequestSchema } from './monitoring.js';

/** With isAnotherRenewal, a renewal that a check has already seen does not count. */
export const markRenewedRequestSchema = certificateRequestSchema.extend({
  isAnotherRenewal: z.boolean().default(false),
});
