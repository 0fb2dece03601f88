import { buildWidgetSummary } from '../../domain/widgets/widgetSummary.js';
import { updateNotifications } from '../notifications/updateNotifications.js';

function updateWidgets({ clock, localStore, widgets }) {
  return widgets.publishSummary(
    buildWidgetSummary(localStore.getOptimisticData(), clock.getNowMs()),
  );
}

/** Updates the notifications and the widgets from the local store. */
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
