import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { InputBox } from '../../components/ui/TextField.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { TYPOGRAPHY } from '../../theme.js';

const LABEL = 'Domains or URLs';
const PLACEHOLDER = [
  'example.com',
  'https://shop.example.com',
  'mail.example.com, 993, Mail',
].join('\n');

export function ImportTextCard({ form }) {
  return (
    <Card>
      <View style={styles.titleLine}>
        <SectionTitle>{LABEL}</SectionTitle>
        <TextLink
          label="Open a file"
          disabled={form.isOpeningFile || form.isImporting}
          onPress={form.openFile}
        />
      </View>
      <InputBox
        accessibilityLabel={LABEL}
        value={form.text}
        placeholder={PLACEHOLDER}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        readOnly={form.isImporting}
        hasError={form.error !== null}
        inputStyle={[TYPOGRAPHY.monospace, styles.input]}
        onChangeText={form.setText}
      />
      {form.error && <FieldMessage>{form.error}</FieldMessage>}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: { height: 128, verticalAlign: 'top' },
});
