import { DEFAULT_PORT } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/ui/Chip.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { FieldLabel, InputBox } from '../../components/ui/TextField.js';

const COMMON_PORTS = ['443', '8443', '993', '465'];

export function PortField({ value, error, editable, onChangeText }) {
  return (
    <View style={styles.field}>
      <FieldLabel label="Port" />
      <View style={styles.controls}>
        <InputBox
          value={value}
          placeholder={String(DEFAULT_PORT)}
          accessibilityLabel="Port"
          inputMode="numeric"
          selectTextOnFocus
          editable={editable}
          hasError={Boolean(error)}
          style={styles.input}
          onChangeText={onChangeText}
        />
        <ChipGroup>
          {COMMON_PORTS.map(port => (
            <Chip
              key={port}
              label={port}
              accessibilityLabel={`Use ${port}`}
              isSelected={port === value}
              disabled={!editable}
              onPress={() => onChangeText(port)}
            />
          ))}
        </ChipGroup>
      </View>
      {error ? <FieldMessage>{error}</FieldMessage> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  input: { flexGrow: 1, flexBasis: 76 },
});
