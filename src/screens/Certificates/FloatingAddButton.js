import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { SnackbarHeightContext } from '../../components/SnackbarProvider.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SPACING } from '../../theme.js';

/** Moves up while the snackbar would cover it. */
export function FloatingAddButton() {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const snackbarHeight = useContext(SnackbarHeightContext);
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: snackbarHeight > 0 ? -snackbarHeight - SPACING.gap : 0,
      duration: 150,
      useNativeDriver: true,
    }).start();
  }, [snackbarHeight, translateY]);

  return (
    <Animated.View style={[styles.button, { transform: [{ translateY }] }]}>
      <FAB
        icon="plus"
        accessibilityLabel="Add certificate"
        disabled={!isOnline}
        onPress={() => navigation.navigate('AddCertificate')}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: SPACING.screen,
  },
});
