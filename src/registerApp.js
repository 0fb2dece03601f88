import { AppRegistry } from 'react-native';

import appJson from '../app.json';
import { App } from './App.js';

/** Registers the root component under the name that the native projects start. */
export function registerApp(services) {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appJson.name, () => Root);
}
