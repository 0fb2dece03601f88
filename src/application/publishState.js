import { updateNotifications } from './notifications/updateNotifications.js';
import { updateWidgets } from './widgets/updateWidgets.js';

/** Brings the notifications and widgets in line with the local store. */
export function publishState(services) {
  return services.publishQueue.runCoalescedTask(async () => {
    for (const publish of [updateNotifications, updateWidgets]) {
      try {
        await publish(services);
      } catch (error) {
        services.crashReporter.reportError(error);
      }
    }
  });
}
