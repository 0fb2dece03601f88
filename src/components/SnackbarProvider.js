import { createContext, useMemo, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SnackbarContext } from '../hooks/useSnackbar.js';
import { RADIUS, SPACING } from '../theme.js';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 50;

/** The height of the snackbar, or 0 while it is hidden. */
export const SnackbarHeightContext = createContext(0);

export function SnackbarProvider({ children }) {
  const [message, setMessage] = useState({ id: 0, text: '', isVisible: false });
  const [height, setHeight] = useState(0);
  const snackbar = useMemo(
    () => ({
      showMessage: (text, action) =>
        setMessage(({ id }) => ({ id: id + 1, text, action, isVisible: true })),
    }),
    [],
  );
  // On Android, Paper's live region speaks the text.
  useAnnouncement(
    Platform.OS === 'ios' && message.isVisible ? message.text : null,
  );

  return (
    <SnackbarContext value={snackbar}>
      <SnackbarHeightContext value={message.isVisible ? height : 0}>
        {children}
      </SnackbarHeightContext>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.layer}>
          <Snackbar
            key={message.id}
            testID="snackbar"
            visible={message.isVisible}
            action={message.action}
            duration={
              MIN_DURATION_MS + message.text.length * DURATION_PER_CHARACTER_MS
            }
            style={styles.snackbar}
            wrapperStyle={styles.wrapper}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
            onDismiss={() =>
              setMessage(current => ({ ...current, isVisible: false }))
            }
          >
            {message.text}
          </Snackbar>
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  layer: { flex: 1, pointerEvents: 'box-none' },
  // Clears the tab bar, and the footer of a stack screen.
  wrapper: { bottom: 64 },
  snackbar: { borderRadius: RADIUS.button, marginHorizontal: SPACING.screen },
});
