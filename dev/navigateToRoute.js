import { navigationRef } from '../src/navigation/navigationRef.js';

const TAB_NAMES = ['Certificates', 'Alerts', 'Health', 'Settings'];

/** Opens a tab or a stack screen from anywhere, for tests and screenshots. */
export function navigateToRoute(name, params) {
  if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
