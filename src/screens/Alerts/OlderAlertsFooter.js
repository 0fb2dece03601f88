import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';

export function OlderAlertsFooter({ isLoading, error, onLoad }) {
  return (
    <View style={styles.footer}>
      {error ? (
        <AppText variant="caption" tone="muted" style={styles.message}>
          {getErrorMessage(error)}
        </AppText>
      ) : null}
      <Button
        label="Show older alerts"
        variant="secondary"
        isLoading={isLoading}
        onPress={onLoad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  message: { textAlign: 'center' },
});
