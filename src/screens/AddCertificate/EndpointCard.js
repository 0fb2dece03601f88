import { StyleSheet } from 'react-native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { TextField } from '../../components/ui/TextField.js';
import { PortField } from './PortField.js';

export function EndpointCard({ form, isPreviewShown, autoFocus }) {
  const { endpoint, errors, isSaving } = form;
  const hostInputProps = {
    inputMode: 'url',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'go',
    editable: !isSaving,
    onSubmitEditing: form.submitForm,
  };
  return (
    <Card title="Endpoint">
      <TextField
        label="Domain or URL"
        placeholder="example.com"
        value={form.input}
        error={errors.input}
        autoFocus={autoFocus}
        onChangeText={form.setInput}
        {...hostInputProps}
      />
      {endpoint && isPreviewShown && (
        <FieldMessage isValid>
          Will watch{' '}
          <AppText variant="caption" style={styles.endpoint}>
            <EndpointText
              endpoint={{ host: endpoint.host, port: endpoint.port }}
            />
          </AppText>
        </FieldMessage>
      )}
      <PortField
        value={form.portText}
        error={errors.port}
        editable={!isSaving}
        onChangeText={form.setPortText}
      />
      <TextField
        label="Connect to"
        isOptional
        placeholder="Server name or IP address"
        hint={`Checks this server instead, asking it for ${endpoint?.host ?? 'the domain'}. Use it behind a CDN or before a DNS change.`}
        value={form.connectInput}
        error={errors.connectInput}
        onChangeText={form.setConnectInput}
        {...hostInputProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  endpoint: { fontWeight: '600' },
});
