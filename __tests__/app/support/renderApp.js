import { act, render } from '@testing-library/react-native';

import { navigateToRoute } from '../../../dev/navigateToRoute.js';
import { App } from '../../../src/App.js';
import { syncData } from '../../../src/application/sync/syncData.js';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { createTestServices } from './createTestServices.js';
import { installFakeTimers } from './fakeTimers.js';

/**
 * Renders the whole app on fakes, opens route ({name, params}), and resolves
 * once the first sync is done. Other options go to createTestServices.
 */
export async function renderApp({ route, ...options } = {}) {
  installFakeTimers();
  const { services, backend } = await createTestServices(options);
  await services.localStore.loadCache();
  const view = render(<App services={services} />);
  // Every fake settles on the microtask queue, which act drains.
  await act(async () => {});

  const openRoute = (name, params) =>
    act(async () => navigateToRoute(name, params));
  if (route) {
    await openRoute(route.name, route.params);
  }

  return {
    ...view,
    services,
    backend,
    openRoute,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    goBack: () => act(async () => navigationRef.goBack()),
    setOnline: isOnline =>
      act(async () => services.connectivity.setConnected(isOnline)),
    syncNow: () => act(() => syncData(services)),
  };
}
