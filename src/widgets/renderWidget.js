import { getEntryAt } from '../domain/widgets/widgetSummary.js';
import { DARK_THEME, LIGHT_THEME } from '../theme.js';
import { ExpiryWidget } from './ExpiryWidget.js';
import { HealthWidget } from './HealthWidget.js';

// Each key is the class name of a widget provider in the Android project.
const WIDGET_COMPONENTS = { HealthWidget, ExpiryWidget };

export const WIDGET_NAMES = Object.keys(WIDGET_COMPONENTS);

/** Returns the light and dark views of an Android widget at nowMs. width is in dp. */
export function renderWidget({ widgetName, width }, summary, nowMs) {
  const Widget = WIDGET_COMPONENTS[widgetName];
  const entry = getEntryAt(summary.entries, nowMs);
  return {
    light: <Widget entry={entry} width={width} theme={LIGHT_THEME} />,
    dark: <Widget entry={entry} width={width} theme={DARK_THEME} />,
  };
}
