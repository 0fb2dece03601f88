import { createFakeBackgroundLimits } from './backgroundLimits.js';
import { createFakeBilling } from './billing.js';
import { createFakeNotifications } from './notifications.js';
import { FakePdfView } from './PdfView.js';
import { createFakePrinter } from './printer.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeWidgets } from './widgets.js';

/** The fakes that the browser preview and the Jest tests have in common. */
export function createFakeNativeAdapters(storage) {
  return {
    backgroundLimits: createFakeBackgroundLimits(),
    billing: createFakeBilling(storage),
    haptics: { playSelection: async () => {} },
    notifications: createFakeNotifications(),
    PdfView: FakePdfView,
    printer: createFakePrinter(),
    pushGateway: createFakePushGateway(),
    widgets: createFakeWidgets(),
  };
}
