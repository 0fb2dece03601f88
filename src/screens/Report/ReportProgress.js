import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Screen } from '../../components/ui/Screen.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { SPACING } from '../../theme.js';

export function ReportProgress() {
  return (
    <Screen>
      <View style={styles.progress}>
        <Spinner size="large" label="Preparing the report" />
        <AppText tone="muted">Preparing the report…</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
  },
});
