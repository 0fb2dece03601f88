import {
  DAY_MS,
  formatCount,
  getLifetimeMs,
  HOUR_MS,
  isShortLived,
  MAX_SHORT_LIFETIME_DAYS,
} from '@certleaf/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useNotificationPermission } from '../../hooks/data/useNotificationPermission.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useIsForeground } from '../../hooks/ui/useIsForeground.js';
import { SPACING } from '../../theme.js';
import { AppText } from '../ui/AppText.js';
import { BottomSheet } from '../ui/BottomSheet.js';
import { Button } from '../ui/Button.js';
import { IconRing } from '../ui/Ring.js';

function formatLifetime(certificateView) {
  const lifetimeMs = getLifetimeMs(certificateView);
  return lifetimeMs < 7 * DAY_MS
    ? formatCount(Math.ceil(lifetimeMs / HOUR_MS), 'hour')
    : formatCount(Math.round(lifetimeMs / DAY_MS), 'day');
}

/** Returns {title, fact}, or null when none of certificateViews is short-lived. */
function getQuestion(certificateViews) {
  const shortLivedViews = certificateViews.filter(isShortLived);
  if (shortLivedViews.length === 0) {
    return null;
  }
  if (shortLivedViews.length > 1) {
    return {
      title: 'Do they renew by themselves?',
      fact: `${shortLivedViews.length} of your certificates last ${MAX_SHORT_LIFETIME_DAYS} days or less.`,
    };
  }
  const subject =
    certificateViews.length === 1
      ? 'This certificate'
      : 'One of your certificates';
  return {
    title: 'Does it renew by itself?',
    fact: `${subject} lasts ${formatLifetime(shortLivedViews[0])}.`,
  };
}

/** Asks once for settings.autoRenewEnabled. Closing the sheet keeps every reminder. */
export function AutoRenewSheet() {
  const { settings, updateSettings } = useSettings();
  const { permissionStatus } = useNotificationPermission();
  const question = getQuestion(useCertificateViews());
  // An answer that the backend rejects must not reopen the sheet.
  const [isAnswered, setIsAnswered] = useState(false);
  // The first certificate also opens the system's notification prompt, during
  // which Android reports the app as in the background.
  const isPromptOver =
    useIsForeground() && ['granted', 'denied'].includes(permissionStatus);

  function saveAnswer(autoRenewEnabled) {
    setIsAnswered(true);
    updateSettings({ autoRenewEnabled });
  }

  if (question === null) {
    return null;
  }
  return (
    <BottomSheet
      isVisible={
        settings.autoRenewEnabled === null && isPromptOver && !isAnswered
      }
      title={question.title}
      header={
        <View style={styles.header}>
          <IconRing icon="autorenew" tone="link" ratio={0.75} size={68} />
          <AppText
            variant="heading"
            accessibilityRole="header"
            style={styles.text}
          >
            {question.title}
          </AppText>
        </View>
      }
      isPadded
      onDismiss={() => saveAnswer(false)}
    >
      <AppText tone="muted" style={styles.text}>
        {`${question.fact} Ones that short usually renew automatically, so an early reminder would be a false alarm.`}
      </AppText>
      <Button
        label="Remind me only if renewal is late"
        onPress={() => saveAnswer(true)}
      />
      <Button
        label="Keep every reminder"
        variant="secondary"
        onPress={() => saveAnswer(false)}
      />
      <AppText variant="caption" tone="muted" style={styles.text}>
        {`For every certificate of up to ${MAX_SHORT_LIFETIME_DAYS} days.\nYou can change this in Settings.`}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
  text: { textAlign: 'center' },
});
