import { useNavigation } from '@react-navigation/native';

import { useEntitlements } from '../data/useEntitlements.js';

/** Returns openProScreen(name, params), which leads through the Store without PRO. */
export function useProNavigation() {
  const navigation = useNavigation();
  const { proOwned } = useEntitlements();

  return function openProScreen(name, params) {
    if (proOwned) {
      navigation.navigate(name, params);
    } else {
      navigation.navigate('Store', {
        reason: 'proRequired',
        next: { name, params },
      });
    }
  };
}
