import { RECOVERY_CODE_LENGTH } from '@certleaf/domain';
import { Platform } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Banner } from '../../components/ui/Banner.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Screen } from '../../components/ui/Screen.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { TYPOGRAPHY } from '../../theme.js';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale.js';

// In points: half of the code, and the margins around it.
const LINE_WIDTH = 210;
const RESERVED_WIDTH = 96;
const INPUT_STYLE = {
  ...TYPOGRAPHY.monospace,
  fontSize: 17,
  lineHeight: 24,
  minHeight: 72,
  textAlignVertical: 'top',
};
// An Android keyboard does not add a password to its dictionary.
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** form is the value of useTransferForm. */
export function CodeForm({ form }) {
  const maxFontScale = useMaxFontScale(LINE_WIDTH, RESERVED_WIDTH);
  const { isOnline } = useSyncStatus();
  const { dialogProps } = useFormExit(
    form.characterCount > 0 && !form.isSubmitting,
  );
  const submitButton = (
    <Button
      label="Move my setup here"
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.submitCode}
    />
  );

  return (
    <Screen footer={submitButton}>
      <SyncBanner message="Connect to move your setup." />
      {form.errors.phone && (
        <Banner
          tone="warning"
          icon="cellphone-remove"
          title="This phone has its own setup"
          message={form.errors.phone}
        />
      )}
      <Card>
        <TextField
          label="Your recovery code"
          placeholder={'XXXX-XXXX-XXXX-XXXX-\nXXXX-XXXX-XXXX-XXXX'}
          hint={`${form.characterCount} of ${RECOVERY_CODE_LENGTH}. Case, dashes and spaces don’t matter.`}
          error={form.errors.code}
          value={form.text}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          keyboardType={KEYBOARD_TYPE}
          maxFontSizeMultiplier={maxFontScale}
          multiline
          returnKeyType="done"
          spellCheck={false}
          submitBehavior="blurAndSubmit"
          inputStyle={INPUT_STYLE}
          onChangeText={form.changeText}
          onSubmitEditing={form.submitCode}
        />
      </Card>
      <Banner
        icon="cellphone-arrow-down"
        title="Everything moves to this phone"
        message="Certificates, alerts, settings, email addresses, webhooks and purchases. The other phone is left empty, so no alert is sent twice."
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
