import { buildWidgetSummary } from '../../domain/widgets/widgetSummary.js';
import { refreshBackgroundStatus } from '../notifications/systemStatus.js';
import { updateNotifications } from '../notifications/updateNotifications.js';

async function updateWidgets({ clock, localStore, widgets }) {
  const data = localStore.getOptimisticData();
  // lastSyncedAt is also null while the cache is unreadable.
  if (data.lastSyncedAt !== null) {
    await widgets.publishSummary(buildWidgetSummary(data, clock.getNowMs()));
  }
}

const STEPS = [refreshBackgroundStatus, updateNotifications, updateWidgets];

/** Updates the notifications and the widgets from the local store. */
export function publishState(services) {
  return services.publishQueue.runCoalescedTask(async () => {
    for (const runStep of STEPS) {
      try {
        await runStep(services);
      } catch (error) {
        services.crashReporter.reportError(error);
      }
    }
  });
}
