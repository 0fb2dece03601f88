import { formatEndpoint, formatHostPort } from '@certleaf/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';

/** The width of the back and menu buttons with their margins. */
const HEADER_BUTTONS_WIDTH = 136;
/** The width of an average character in the header variant. */
const CHARACTER_WIDTH = 9;

/** The endpoint on one line, of which only the host is shortened, and its connectHost below. */
export function HeaderTitle({ host, port, connectHost }) {
  // A native header does not shrink a custom title, and its height is fixed.
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const textProps = {
    numberOfLines: 1,
    ellipsizeMode: 'middle',
    maxFontSizeMultiplier: connectHost ? 1.1 : 1.3,
  };
  const portText = `:${port}`;
  const hostPort = formatHostPort({ host, port });
  const variant =
    hostPort.length * CHARACTER_WIDTH > maxWidth ? 'label' : 'header';
  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={formatEndpoint({ host, port, connectHost })}
      style={{ maxWidth }}
    >
      <View style={styles.endpoint}>
        <AppText variant={variant} style={styles.host} {...textProps}>
          {hostPort.slice(0, -portText.length)}
        </AppText>
        <AppText
          variant={variant}
          tone="muted"
          style={styles.port}
          {...textProps}
        >
          {portText}
        </AppText>
      </View>
      {connectHost ? (
        <AppText variant="caption" tone="muted" {...textProps}>
          via {connectHost}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  endpoint: { flexDirection: 'row' },
  host: { flexShrink: 1 },
  port: { flexShrink: 0, fontWeight: '400' },
});
