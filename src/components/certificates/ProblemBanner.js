import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getProblemIcon } from '../../domain/certificates/certificateText.js';
import { RADIUS, SPACING } from '../../theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { localizeTimes } from '../../domain/localTimes.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';

/** problem is an item of describeProblems(certificate); children follow its hint. */
export function ProblemBanner({
  problem: { code, severity, title, hint },
  children,
}) {
  const { fill } = useTheme().tones[severity];
  const nowMs = useNowMs();
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.heading}>
        <Icon name={getProblemIcon(code)} tone={severity} isInline />
        <AppText variant="row" tone={severity} style={styles.title}>
          {title}
        </AppText>
      </View>
      {hint ? <AppText selectable>{localizeTimes(hint, nowMs)}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8, padding: SPACING.card, borderRadius: RADIUS.card },
  heading: { flexDirection: 'row', gap: SPACING.gap },
  title: { flex: 1 },
});
