import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { IconRing } from '../../components/ui/Ring.js';
import { Screen } from '../../components/ui/Screen.js';
import { useChannel } from '../../hooks/data/useChannel.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING } from '../../theme.js';
import { CodeInput } from './CodeInput.js';
import { useVerification } from './useVerification.js';

export function VerifyEmailScreen({ route }) {
  const { isOnline } = useSyncStatus();
  const isNarrow = useIsNarrow();
  const channel = useChannel(route.params.channelId);
  const { leaveScreen } = useFormExit();
  const verification = useVerification(channel, leaveScreen);
  const { error, resendDelaySeconds } = verification;

  const verifyButton = (
    <Button
      label="Verify"
      isLoading={verification.isVerifying}
      disabled={!isOnline}
      onPress={verification.verifyCode}
    />
  );

  return (
    <Screen footer={verifyButton}>
      <SyncBanner message="Connect to verify this address." />
      <View style={styles.content}>
        {/* On a small screen, the ring would push the code under the keyboard. */}
        {!isNarrow && (
          <IconRing
            icon="email-outline"
            tone="link"
            ratio={verification.remainingRatio}
          />
        )}
        <View style={styles.instruction}>
          <AppText
            variant="heading"
            accessibilityRole="header"
            style={styles.text}
          >
            Enter the 6-digit code
          </AppText>
          <AppText tone="muted" style={styles.text}>
            We sent it to <AppText variant="label">{channel.address}</AppText>.
            {'\n'}
            {verification.expiryText}
          </AppText>
        </View>
        <CodeInput
          value={verification.code}
          hasError={Boolean(error)}
          onChangeText={verification.changeCode}
        />
        {error ? <FieldMessage>{error}</FieldMessage> : null}
        <Button
          label={
            resendDelaySeconds > 0
              ? `Send a new code in ${resendDelaySeconds} s`
              : 'Send a new code'
          }
          variant="text"
          isLoading={verification.isResending}
          disabled={resendDelaySeconds > 0 || !isOnline}
          onPress={verification.resendCode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.card,
    paddingTop: SPACING.screen,
  },
  instruction: { alignSelf: 'stretch', gap: 6, marginBottom: 8 },
  text: { textAlign: 'center' },
});
