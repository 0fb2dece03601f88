import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';

/** The end of a list with more pages. paging is the value of usePaging. */
export function PagingFooter({ label, paging }) {
  const { isLoading, error, loadMore } = paging;
  return (
    <View style={styles.footer}>
      {error ? (
        <AppText variant="caption" tone="muted" style={styles.message}>
          {getErrorMessage(error)}
        </AppText>
      ) : null}
      <Button
        label={label}
        variant="secondary"
        isLoading={isLoading}
        onPress={loadMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  message: { textAlign: 'center' },
});
