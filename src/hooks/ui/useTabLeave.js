import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls onLeave, unless it is null, when another tab opens; not when a screen covers this tab. */
export function useTabLeave(onLeave) {
  const navigation = useNavigation();
  const { key } = useRoute();

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (routes[index].key !== key) {
          onLeave?.();
        }
      }),
    [key, navigation, onLeave],
  );
}
