import { FlexWidget } from 'react-native-android-widget';

import { WidgetFrame } from './WidgetFrame.js';
import { WidgetIcon } from './WidgetIcon.js';
import { WidgetText } from './WidgetText.js';

const TONE_ICONS = {
  ok: 'check-circle',
  warning: 'clock',
  danger: 'alert-circle',
};

function CountRow({ statusCount: { label, count, tone }, tones }) {
  return (
    <FlexWidget style={styles.row}>
      <WidgetIcon name={TONE_ICONS[tone]} color={tones[tone].color} />
      <FlexWidget style={styles.labelColumn}>
        <WidgetText
          text={label}
          color={tones.text.color}
          style={styles.label}
        />
      </FlexWidget>
      <WidgetText
        text={String(count)}
        color={tones.text.color}
        style={styles.count}
      />
    </FlexWidget>
  );
}

export function HealthWidget({ entry, theme }) {
  const { counts, emptyText, syncedText } = entry;
  return (
    <WidgetFrame
      theme={theme}
      title="Certleaf"
      accessibilityTexts={[
        ...counts.map(({ label, count }) => `${label}: ${count}`),
        syncedText,
      ]}
      rows={counts.map(statusCount => (
        <CountRow
          key={statusCount.tone}
          statusCount={statusCount}
          tones={theme.tones}
        />
      ))}
      emptyText={emptyText}
      footer={
        syncedText && (
          <WidgetText
            text={syncedText}
            color={theme.tones.muted.color}
            style={styles.synced}
          />
        )
      }
    />
  );
}

const styles = {
  row: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  labelColumn: { width: 0, flex: 1 },
  label: { fontSize: 14 },
  count: { fontSize: 19, fontWeight: '700' },
  synced: { fontSize: 11, marginTop: 2 },
};
