import { FlexWidget } from 'react-native-android-widget';

import { EXPIRY_ROW_COUNT } from '../domain/widgets/widgetSummary.js';
import { WidgetFrame } from './WidgetFrame.js';
import { WidgetText } from './WidgetText.js';

// Below this width in dp, the host names take the space of the dates.
const MIN_FULL_WIDTH = 310;

function ExpiryRow({ expiry, isCompact, tones }) {
  const { name, hostCountText, dateText, daysLeftText, tone, url } = expiry;
  const subject = hostCountText ? `${name}, ${hostCountText}` : name;
  return (
    <FlexWidget
      accessibilityLabel={`${subject}, expires ${dateText}, ${daysLeftText} left`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      style={styles.row}
    >
      <FlexWidget style={styles.nameColumn}>
        <WidgetText
          text={name}
          color={tones.text.color}
          truncate="MIDDLE"
          style={styles.name}
        />
      </FlexWidget>
      {(hostCountText !== undefined || !isCompact) && (
        <WidgetText
          text={hostCountText ?? dateText}
          color={tones.muted.color}
          style={styles.date}
        />
      )}
      <FlexWidget style={styles.badgeColumn}>
        <WidgetText
          text={daysLeftText}
          color={tones[tone].color}
          style={{ ...styles.badge, backgroundColor: tones[tone].fill }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function HeaderNotes({ entry: { expiredText, syncedText }, tones }) {
  return (
    <FlexWidget style={styles.notes}>
      {expiredText && (
        <WidgetText
          text={expiredText}
          color={tones.danger.color}
          style={styles.expired}
        />
      )}
      {syncedText && (
        <WidgetText
          text={syncedText}
          color={tones.muted.color}
          style={styles.synced}
        />
      )}
    </FlexWidget>
  );
}

export function ExpiryWidget({ entry, width, theme }) {
  const { expiries, emptyText, expiredText, syncedText } = entry;
  const isCompact = width < MIN_FULL_WIDTH;
  // Takes the space of the missing rows, so that a row's height is always the same.
  const spacerStyle = { height: 0, flex: EXPIRY_ROW_COUNT - expiries.length };
  return (
    <WidgetFrame
      theme={theme}
      title={isCompact && expiredText ? 'Next' : 'Next to expire'}
      accessibilityTexts={[expiredText, syncedText]}
      headerEnd={<HeaderNotes entry={entry} tones={theme.tones} />}
      rows={expiries.map(expiry => (
        <ExpiryRow
          key={expiry.url}
          expiry={expiry}
          isCompact={isCompact}
          tones={theme.tones}
        />
      ))}
      emptyText={emptyText}
      footer={expiries.length > 0 && <FlexWidget style={spacerStyle} />}
    />
  );
}

const styles = {
  notes: { flexDirection: 'row' },
  expired: { fontSize: 12, fontWeight: '700' },
  synced: { fontSize: 12, marginLeft: 8 },
  row: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  nameColumn: { width: 0, flex: 1 },
  name: { fontSize: 14, fontWeight: '600' },
  date: { fontSize: 13, marginLeft: 8 },
  badgeColumn: { width: 80, alignItems: 'flex-end' },
  badge: {
    fontSize: 12,
    fontWeight: '700',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 11,
  },
};
