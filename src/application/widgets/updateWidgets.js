import { buildWidgetSummary } from '../../domain/widgetSummary.js';

export function updateWidgets({ clock, localStore, widgets }) {
  return widgets.publishSummary(
    buildWidgetSummary(localStore.getState(), clock.getNowMs()),
  );
}
