import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Renders a sheet or dialog over every screen, in the area above the keyboard. */
export function Overlay({ children }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
