import { MINUTE_MS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import { seedSampleCertificates } from './support/certificates.js';
import { scrollToText } from './support/page.js';

const SETUP = {
  entries: [
    { host: 'customer-portal.staging.eu-west-1.example.com' },
    { host: 'www.birch-dental-clinic.example.org' },
  ],
  productIds: [],
};

async function changeSystemSettings(app, settings) {
  await app.evaluateServices(
    (
      { backgroundLimits, notifications },
      { permissionStatus = 'granted', ...limits },
    ) => {
      notifications.state.permissionStatus = permissionStatus;
      Object.assign(backgroundLimits.state, limits);
    },
    settings,
  );
  await app.syncNow();
}

export async function captureHibernation(app, capture) {
  await seedSampleCertificates(app, SETUP);
  await app.evaluateServices(({ pushGateway }) =>
    pushGateway.emitMessage({ type: 'poll' }),
  );
  await app.advanceClock(42 * MINUTE_MS);
  await changeSystemSettings(app, { hibernationStatus: 'enabled' });
  await capture('hibernation-banner');

  await app.openRoute('Settings');
  await capture('hibernation-settings');

  await pressButton(app.page, 'Paused when unused, Turn off');
  await capture('hibernation-sheet');
}

export async function captureBlockedAlerts(app, capture) {
  await seedSampleCertificates(app, SETUP);
  await changeSystemSettings(app, {
    refreshStatus: 'denied',
    hibernationStatus: 'unavailable',
  });
  await capture('refresh-banner');

  await changeSystemSettings(app, { permissionStatus: 'denied' });
  await app.openRoute('Settings');
  await app.page.getByText('Send a test notification').click();
  await scrollToText(app.page, 'Alerts on this phone');
  await capture('blocked-settings');
}
