import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton.js';
import { TextField } from '../../components/ui/TextField.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { useServices } from '../../hooks/useServices.js';
import { generateWebhookSecret, SETUP_TEXT_BY_FORMAT } from './webhookForm.js';

function getHint(value, format, hasSavedSecret) {
  if (value === null) {
    return 'The saved secret is removed when you save.';
  }
  if (value !== '' && format === 'generic') {
    return 'Copy it into your system now. It isn’t shown again.';
  }
  return value === '' && hasSavedSecret
    ? 'Leave empty to keep the saved secret.'
    : SETUP_TEXT_BY_FORMAT[format].secretHint;
}

/** A value of null stands for the removal of the saved secret. */
export function SecretField({
  value,
  format,
  hasSavedSecret,
  error,
  onChange,
}) {
  const { createId } = useServices();
  const copyText = useCopyText();
  const keepsSavedSecret = hasSavedSecret && value === '';

  const copyButton = (
    <IconButton
      icon="content-copy"
      label="Copy secret"
      size={20}
      onPress={() => copyText('Secret', value)}
    />
  );

  return (
    <>
      <TextField
        label="Signing secret"
        isOptional
        placeholder={
          keepsSavedSecret
            ? '••••••••••••'
            : SETUP_TEXT_BY_FORMAT[format].secretPlaceholder
        }
        hint={getHint(value, format, hasSavedSecret)}
        error={error}
        value={value ?? ''}
        trailing={value ? copyButton : null}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
      />
      {(format === 'generic' || hasSavedSecret) && (
        <View style={styles.actions}>
          {format === 'generic' && (
            <TextLink
              label="Generate a secret"
              onPress={() => onChange(generateWebhookSecret(createId))}
            />
          )}
          {hasSavedSecret && (
            <TextLink
              label={keepsSavedSecret ? 'Remove secret' : 'Keep saved secret'}
              onPress={() => onChange(keepsSavedSecret ? null : '')}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 24 },
});
