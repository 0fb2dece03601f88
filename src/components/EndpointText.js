import { DEFAULT_PORT, formatEndpoint } from '@certleaf/domain';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

// A zero-width space. Without it, a long endpoint wraps in the middle of a word or port.
const LINE_BREAK_OPPORTUNITY = '\u200b';

/** "host:port" with a muted port, for the inside of an AppText or a ListRow title. */
export function EndpointText({ host, port, isDefaultPortHidden = false }) {
  const { color } = useTheme().tones.muted;
  const portText = `:${port}`;
  const hostText = formatEndpoint({ host, port }).slice(0, -portText.length);
  const isPortHidden = isDefaultPortHidden && port === DEFAULT_PORT;
  return (
    <>
      {hostText.replaceAll('.', `${LINE_BREAK_OPPORTUNITY}.`)}
      {!isPortHidden && (
        <Text style={[styles.port, { color }]}>
          {LINE_BREAK_OPPORTUNITY + portText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  port: { fontWeight: '400' },
});
