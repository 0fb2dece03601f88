import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { SnackbarContext } from '../../hooks/ui/useSnackbar.js';
import { RADIUS, SPACING } from '../../theme.js';
import { formatWrappableText } from '../../domain/certificates/endpointLayout.js';
import { useLineLength } from '../../hooks/ui/useLineLength.js';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 50;

export function SnackbarProvider({ children }) {
  const [message, setMessage] = useState({ id: 0, text: '', isVisible: false });
  const [bottomOffset, setBottomOffset] = useState(0);
  const lineLength = useLineLength();
  const snackbar = useMemo(
    () => ({
      setBottomOffset,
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
      {children}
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
            wrapperStyle={{ bottom: bottomOffset }}
            onDismiss={() =>
              setMessage(shownMessage => ({
                ...shownMessage,
                isVisible: false,
              }))
            }
          >
            {formatWrappableText(message.text, lineLength)}
          </Snackbar>
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  layer: { flex: 1, pointerEvents: 'box-none' },
  snackbar: { borderRadius: RADIUS.button, marginHorizontal: SPACING.screen },
});
