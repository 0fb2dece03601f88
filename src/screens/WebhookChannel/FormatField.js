import { WEBHOOK_FORMATS } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Chip, ChipGroup } from '../../components/ui/Chip.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { FieldLabel } from '../../components/ui/TextField.js';
import { SETUP_TEXT_BY_FORMAT } from './webhookForm.js';

export function FormatField({ value, error, onChange }) {
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel="Format"
      style={styles.field}
    >
      <FieldLabel label="Format" />
      <ChipGroup>
        {Object.entries(WEBHOOK_FORMATS).map(([format, { name }]) => (
          <Chip
            key={format}
            label={name}
            icon={format === value ? 'check' : null}
            isSelected={format === value}
            accessibilityRole="radio"
            aria-checked={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </ChipGroup>
      {error ? (
        <FieldMessage>{error}</FieldMessage>
      ) : (
        <AppText variant="caption" tone="muted">
          {SETUP_TEXT_BY_FORMAT[value].description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
