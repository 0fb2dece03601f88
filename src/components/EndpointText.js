import { DEFAULT_PORT, formatEndpoint } from '@certleaf/domain';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

/** "host:port" with a muted port, for the inside of an AppText or a ListRow title. */
export function EndpointText({ host, port, isDefaultPortHidden = false }) {
  const { color } = useTheme().tones.muted;
  const portText = `:${port}`;
  const isPortHidden = isDefaultPortHidden && port === DEFAULT_PORT;
  return (
    <>
      {formatEndpoint({ host, port }).slice(0, -portText.length)}
      {!isPortHidden && (
        <Text style={[styles.port, { color }]}>{portText}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  port: { fontWeight: '400' },
});
