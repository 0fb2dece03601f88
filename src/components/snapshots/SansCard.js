import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { listAlternativeNames } from '../../domain/certificates/detailsView.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from '../ui/AppText.js';
import { Badge } from '../ui/Badge.js';
import { BottomSheet } from '../ui/BottomSheet.js';
import { Card } from '../ui/Card.js';
import { FieldList } from '../ui/CopyableField.js';
import { Icon } from '../ui/Icon.js';
import { TextLink } from '../ui/TextLink.js';
import { VirtualList } from '../ui/VirtualList.js';

const PREVIEW_COUNT = 4;
const MATCH_BADGES = {
  exact: { label: 'Exact match', tone: 'ok' },
  wildcard: { label: 'Wildcard match', tone: 'link' },
};
const BADGES_BY_KIND = {
  ...MATCH_BADGES,
  email: { label: 'Email' },
  uri: { label: 'URI' },
};

function NameRow({ name, kind }) {
  const copyText = useCopyText();
  const badge = BADGES_BY_KIND[kind];
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityHint="Copies the name"
      onPress={() => copyText('Name', name)}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="monospace" tone={badge?.tone} style={styles.name}>
            {name}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <Icon name="content-copy" size={18} tone="link" />
      </View>
    </TouchableRipple>
  );
}

const renderSheetItem = ({ item }) => <NameRow {...item} />;

export function SansCard({ certificateView: { host }, snapshot }) {
  const copyText = useCopyText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const entries = useMemo(
    () => listAlternativeNames(host, snapshot),
    [host, snapshot],
  );
  const title = `Alternative names · ${entries.length}`;

  return (
    <Card title={title}>
      {!MATCH_BADGES[entries[0]?.kind] && (
        <AppText variant="caption" tone="danger">
          No name covers {host}.
        </AppText>
      )}
      <FieldList>
        {entries.slice(0, PREVIEW_COUNT).map((entry, index) => (
          <NameRow key={index} {...entry} />
        ))}
      </FieldList>
      {entries.length > PREVIEW_COUNT && (
        <View style={styles.links}>
          <TextLink
            label={`Show all ${entries.length}`}
            onPress={() => setIsSheetVisible(true)}
          />
          <TextLink
            label="Copy all"
            onPress={() =>
              copyText('Names', entries.map(({ name }) => name).join('\n'))
            }
          />
        </View>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        isScrollable={false}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <VirtualList data={entries} renderItem={renderSheetItem} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 8,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  name: { maxWidth: '100%' },
  links: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 10,
  },
});
