import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { WrappableText } from '../../components/ui/WrappableText.js';

function Step({ number, text }) {
  const { fill } = useTheme().tones.link;
  return (
    <View style={styles.step}>
      <View style={[styles.stepNumber, { backgroundColor: fill }]}>
        <AppText variant="badge" tone="link" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
      <AppText style={styles.stepText}>
        <WrappableText>{text}</WrappableText>
      </AppText>
    </View>
  );
}

/** Removes the indentation, and keeps a final backslash with its word. */
function formatCommandLine(line) {
  return line.trimStart().replace(/ \\$/, '\u00a0\\');
}

function Command({ command }) {
  const copyText = useCopyText();
  const { background, outlineVariant } = useTheme().colors;
  return (
    <View
      style={[
        styles.command,
        { backgroundColor: background, borderColor: outlineVariant },
      ]}
    >
      {command.split('\n').map((line, index) => (
        <AppText
          key={index}
          variant="monospace"
          style={index === 0 ? styles.firstLine : styles.continuationLine}
        >
          <WrappableText>{formatCommandLine(line)}</WrappableText>
        </AppText>
      ))}
      <IconButton
        icon="content-copy"
        label="Copy command"
        size={18}
        style={styles.copyButton}
        onPress={() => copyText('Command', command)}
      />
    </View>
  );
}

export function GuideCard({ guide: { title, steps, command } }) {
  return (
    <Card title="What to try">
      <AppText variant="row">{title}</AppText>
      {steps.map((text, index) => (
        <Step key={text} number={index + 1} text={text} />
      ))}
      {command && <Command command={command} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10 },
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  stepText: { flex: 1, paddingTop: 2 },
  command: {
    padding: SPACING.gap,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  firstLine: { paddingRight: TOUCH_TARGET_SIZE - SPACING.gap },
  continuationLine: { paddingLeft: SPACING.gap, paddingTop: 2 },
  copyButton: { position: 'absolute', top: -2, right: 0 },
});
