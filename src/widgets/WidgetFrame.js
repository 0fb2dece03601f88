import { FlexWidget } from 'react-native-android-widget';

import { CERTIFICATE_LIST_URL } from '../domain/widgets/expiryRows.js';
import { WidgetIcon } from './WidgetIcon.js';
import { WidgetText } from './WidgetText.js';

/**
 * The card, title and default link of both widgets. It shows emptyText when rows is empty.
 * A widget is drawn as a bitmap, so a screen reader gets only its accessibility labels.
 */
export function WidgetFrame({
  theme,
  title,
  accessibilityTexts,
  headerEnd,
  rows,
  emptyText,
  footer,
}) {
  const { colors, tones } = theme;
  const isEmpty = rows.length === 0;
  return (
    <FlexWidget
      accessibilityLabel={[title, isEmpty && emptyText, ...accessibilityTexts]
        .filter(Boolean)
        .join(', ')}
      clickAction="OPEN_URI"
      clickActionData={{ uri: CERTIFICATE_LIST_URL }}
      style={{
        ...styles.card,
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
      }}
    >
      <FlexWidget style={styles.header}>
        <WidgetIcon name="leaf" color={tones.ok.color} />
        <FlexWidget style={styles.titleColumn}>
          <WidgetText
            text={title}
            color={tones.text.color}
            style={styles.title}
          />
        </FlexWidget>
        {headerEnd}
      </FlexWidget>
      {isEmpty ? (
        <FlexWidget style={styles.emptyState}>
          <WidgetText
            text={emptyText}
            color={tones.muted.color}
            maxLines={3}
            style={styles.emptyText}
          />
        </FlexWidget>
      ) : (
        rows
      )}
      {footer}
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: 24,
  },
  header: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
  },
  titleColumn: { width: 0, flex: 1 },
  title: { fontSize: 14, fontWeight: '700' },
  emptyState: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyText: { fontSize: 14, textAlign: 'center' },
};
