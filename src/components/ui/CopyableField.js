import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { WrappableText } from './WrappableText.js';

/** Holds CopyableFields inside a Card, so that they highlight from edge to edge. */
export function FieldList({ children }) {
  return <View style={styles.list}>{children}</View>;
}

/** A name and a value that a tap copies. isStacked puts a long value on its own line. */
export function CopyableField({
  name,
  value,
  copiedValue = value,
  isMonospace = false,
  isStacked = false,
}) {
  const copyText = useCopyText();
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={`${name}: ${value}`}
      accessibilityHint="Copies the value"
      onPress={() => copyText(name, copiedValue)}
    >
      <View style={styles.field}>
        <View style={[styles.body, !isStacked && styles.inlineBody]}>
          <AppText tone="muted">{name}</AppText>
          <AppText
            variant={isMonospace ? 'monospace' : 'body'}
            style={styles.value}
          >
            <WrappableText>{value}</WrappableText>
          </AppText>
        </View>
        {isStacked && <Icon name="content-copy" size={18} tone="link" />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.screen, marginVertical: -8 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 8,
  },
  body: { flex: 1, rowGap: 2 },
  inlineBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  value: { maxWidth: '100%' },
});
