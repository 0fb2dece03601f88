import { DEFAULT_PORT } from '@certleaf/domain';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatWrappableHost } from '../../domain/certificates/endpointLayout.js';
import { TYPOGRAPHY } from '../../theme.js';
import { useLineLength } from '../../hooks/ui/useLineLength.js';

/**
 * "host:port" with a muted port, and connectHost on a line of its own, for the
 * inside of an AppText without numberOfLines, or as a ListRow's title.
 */
export function EndpointText({
  endpoint: { host, port = DEFAULT_PORT, connectHost = null },
  isDefaultPortHidden = false,
}) {
  const { color } = useTheme().tones.muted;
  const lineLength = useLineLength();
  const isPortHidden = isDefaultPortHidden && port === DEFAULT_PORT;
  return (
    <>
      {formatWrappableHost(host, lineLength)}
      {!isPortHidden && <Text style={[styles.port, { color }]}>:{port}</Text>}
      {connectHost && (
        <Text style={[TYPOGRAPHY.caption, { color }]}>
          {`\nvia\u00a0${formatWrappableHost(connectHost, lineLength)}`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  port: { fontWeight: '400' },
});
