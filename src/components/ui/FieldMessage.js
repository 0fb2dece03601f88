import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** The error under a field, or with isValid its confirmation. */
export function FieldMessage({ isValid = false, children }) {
  useAnnouncement(isValid ? null : children);
  return (
    <View style={styles.message}>
      <View style={styles.icon}>
        <Icon
          name={isValid ? 'check-circle' : 'alert-circle-outline'}
          size={16}
          isInline
          tone={isValid ? 'ok' : 'danger'}
        />
      </View>
      <AppText
        variant="caption"
        tone={isValid ? 'muted' : 'danger'}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1, minWidth: 0 },
});
