import { requireNativeModule } from 'expo';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { EMPTY_WIDGET_SUMMARY } from '../domain/widgets/widgetSummary.js';
import { renderWidget, WIDGET_NAMES } from '../widgets/renderWidget.js';

const WidgetBridge = requireNativeModule('WidgetBridge');

export function createWidgets() {
  return {
    async publishSummary(summary) {
      // On iOS, storeSummary reloads the widgets and requestWidgetUpdate does nothing.
      await WidgetBridge.storeSummary(JSON.stringify(summary));
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: widgetInfo =>
            renderWidget(widgetInfo, summary, Date.now()),
        });
      }
    },
  };
}

/** Registers the task that Android runs when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask() {
  registerWidgetTaskHandler(async task => {
    const json = await WidgetBridge.loadSummary();
    const summary = json === null ? EMPTY_WIDGET_SUMMARY : JSON.parse(json);
    task.renderWidget(renderWidget(task.widgetInfo, summary, Date.now()));
  });
}
