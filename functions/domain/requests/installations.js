import { z } from 'zod';

// Any text is a valid request; a malformed code is answered like an unknown one.
export const transferInstallationRequestSchema = z.strictObject({
  recoveryCode: z.string().max(1000),
});
