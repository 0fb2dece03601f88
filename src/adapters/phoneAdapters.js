import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import packageJson from '../../package.json';
import { createBackgroundLimits } from './backgroundLimits.js';
import { createClipboard } from './clipboard.js';
import { createConnectivity } from './connectivity.js';
import { createFiles } from './files.js';
import { createHaptics } from './haptics.js';
import { createIdentityStorage } from './identityStorage.js';
import { createNotifications } from './notifications.js';
import { PdfView } from './PdfView.js';
import { createPrinter } from './printer.js';
import { createPushGateway } from './pushGateway.js';
import { createWidgets, registerWidgetTask } from './widgets.js';

/**
 * Returns the adapters that need only the phone, and registers their headless
 * tasks. Call it while the entry point loads.
 */
export function createPhoneAdapters() {
  registerWidgetTask();
  return {
    appVersion: packageJson.version,
    backgroundLimits: createBackgroundLimits(),
    clipboard: createClipboard(),
    clock: { getNowMs: () => Date.now() },
    connectivity: createConnectivity(),
    createId: () => createUuid(),
    files: createFiles(),
    haptics: createHaptics(),
    identityStorage: createIdentityStorage(),
    notifications: createNotifications(),
    PdfView,
    printer: createPrinter(),
    pushGateway: createPushGateway(),
    storage: AsyncStorage,
    widgets: createWidgets(),
  };
}
