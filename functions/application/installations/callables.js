import {
  emptyRequestSchema,
  registerPushTokenRequestSchema,
  updateSettingsRequestSchema,
} from '@certleaf/domain';

import { deleteCloudData } from './deleteCloudData.js';
import {
  getInstallation,
  registerPushToken,
  updateSettings,
} from './installation.js';

export const installationCallables = {
  getInstallation: { schema: emptyRequestSchema, handler: getInstallation },
  updateSettings: {
    schema: updateSettingsRequestSchema,
    handler: updateSettings,
  },
  registerPushToken: {
    schema: registerPushTokenRequestSchema,
    handler: registerPushToken,
  },
  deleteCloudData: { schema: emptyRequestSchema, handler: deleteCloudData },
};
