import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Screen } from '../../components/ui/Screen.js';
import { StatusHeader } from '../../components/ui/StatusHeader.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme.js';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale.js';

const GROUPS_PER_LINE = 4;

// In points: one line of the code, and the margins around it.
const LINE_WIDTH = 235;
const RESERVED_WIDTH = 66;

function CodeCard({ recoveryCode }) {
  const maxFontScale = useMaxFontScale(LINE_WIDTH, RESERVED_WIDTH);
  const groups = recoveryCode.split('-');
  const lines = [
    groups.slice(0, GROUPS_PER_LINE),
    groups.slice(GROUPS_PER_LINE),
  ];
  const spelledCode = groups.map(group => [...group].join(' ')).join(', ');

  return (
    <Card>
      <AppText
        variant="monospace"
        selectable
        maxFontSizeMultiplier={maxFontScale}
        accessibilityLabel={spelledCode}
        style={styles.code}
      >
        {lines.map(line => line.join('-')).join('\n')}
      </AppText>
    </Card>
  );
}

export function NewCode({ recoveryCode, onSaved }) {
  const { files } = useServices();
  const copyText = useCopyText();
  const { runAction: shareCode } = useAsyncAction(() =>
    files.shareMessage(`Certleaf recovery code\n${recoveryCode}`),
  );

  return (
    <Screen footer={<Button label="I’ve saved it" onPress={onSaved} />}>
      <StatusHeader
        icon="key-variant"
        tone="link"
        ratio={0.75}
        title="Keep this somewhere safe"
        message="On a new phone, it brings back your certificates, alerts, email addresses and webhooks. It’s shown only now."
      />
      <CodeCard recoveryCode={recoveryCode} />
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon="content-copy"
          variant="secondary"
          style={styles.action}
          onPress={() => copyText('Recovery code', recoveryCode)}
        />
        <Button
          label="Save"
          icon="export-variant"
          variant="secondary"
          style={styles.action}
          onPress={shareCode}
        />
      </View>
      <Banner
        tone="warning"
        icon="alert-outline"
        title="Treat it like a password"
        message="Anyone who has it can move your setup to their phone."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 20, lineHeight: 32, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.gap },
  action: { flex: 1 },
});
