import { act, renderHook } from '@testing-library/react-native';

import { ServicesProvider } from '../../../src/state/ServicesProvider.js';
import { createTestServices } from './createTestServices.js';
import { installFakeTimers } from './fakeTimers.js';

/** Like renderApp, for one hook without the screens. */
export async function renderDataHook(useHook, options) {
  installFakeTimers();
  const { services, backend } = await createTestServices(options);
  const { result } = renderHook(useHook, {
    wrapper: props => <ServicesProvider services={services} {...props} />,
  });
  await act(async () => {});
  return { result, services, backend };
}
