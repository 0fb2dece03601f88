import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextLink } from './TextLink.js';
import { WrappableText } from './WrappableText.js';

/** Its action is a link with actionLabel and onAction, or else children. */
export function Banner({
  tone = 'link',
  icon = 'information-outline',
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  children,
}) {
  const { fill } = useTheme().tones[tone];
  const action = actionLabel ? (
    <TextLink label={actionLabel} tone={tone} onPress={onAction} />
  ) : (
    children
  );
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} tone={tone} isInline />
      <View style={styles.body}>
        <AppText variant="row" tone={tone}>
          <WrappableText>{title}</WrappableText>
        </AppText>
        {message ? (
          <AppText variant="caption">
            <WrappableText>{message}</WrappableText>
          </AppText>
        ) : null}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={`Dismiss: ${title}`}
          tone={tone}
          size={20}
          style={styles.dismissButton}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1, gap: 2 },
  action: { marginTop: 6 },
  // Its touch target extends into the banner's padding.
  dismissButton: { margin: -SPACING.gap },
});
