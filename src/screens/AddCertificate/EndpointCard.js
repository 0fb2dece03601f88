import { StyleSheet } from 'react-native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { TextField } from '../../components/ui/TextField.js';
import { PortField } from './PortField.js';

export function EndpointCard({ form }) {
  const { endpoint, errors, isSaving } = form;
  return (
    <Card title="Endpoint">
      <TextField
        label="Domain or URL"
        placeholder="example.com"
        value={form.input}
        error={errors.input}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        editable={!isSaving}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
      />
      {endpoint && !errors.input && (
        <FieldMessage isValid>
          Will watch{' '}
          <AppText variant="caption" style={styles.endpoint}>
            <EndpointText {...endpoint} />
          </AppText>
        </FieldMessage>
      )}
      <PortField
        value={form.portText}
        error={errors.port}
        editable={!isSaving}
        onChangeText={form.setPortText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  endpoint: { fontWeight: '600' },
});
