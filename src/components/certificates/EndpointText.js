import { DEFAULT_PORT, formatEndpoint } from '@certleaf/domain';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

// A zero-width space. Without it, a long endpoint wraps in the middle of a word or port.
const LINE_BREAK_OPPORTUNITY = '\u200b';
const MAX_SINGLE_LINE_LENGTH = 22;

/** "host:port" with a muted port, for the inside of an AppText or a ListRow title. */
export function EndpointText({ host, port, isDefaultPortHidden = false }) {
  const { color } = useTheme().tones.muted;
  const portText = `:${port}`;
  const endpoint = formatEndpoint({ host, port });
  const hostText = endpoint.slice(0, -portText.length);
  const lineBreak =
    endpoint.length > MAX_SINGLE_LINE_LENGTH ? LINE_BREAK_OPPORTUNITY : '';
  const isPortHidden = isDefaultPortHidden && port === DEFAULT_PORT;
  return (
    <>
      {hostText.replaceAll('.', `${lineBreak}.`)}
      {!isPortHidden && (
        <Text style={[styles.port, { color }]}>{lineBreak + portText}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  port: { fontWeight: '400' },
});
