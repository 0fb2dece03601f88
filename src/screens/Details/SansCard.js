import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { Card } from '../../components/ui/Card.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { VirtualList } from '../../components/ui/VirtualList.js';
import { sortSansByMatch } from '../../domain/certificates/detailsView.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { SPACING } from '../../theme.js';
import { BadgeLine } from './BadgeLine.js';

const PREVIEW_COUNT = 4;
const MATCH_BADGES = {
  exact: { label: 'Exact match', tone: 'ok' },
  wildcard: { label: 'Wildcard match', tone: 'link' },
};

function SanLine({ san, match }) {
  const badge = MATCH_BADGES[match];
  return <BadgeLine text={san} tone={badge?.tone} badge={badge} />;
}

const renderSheetItem = ({ item }) => (
  <View style={styles.sheetItem}>
    <SanLine {...item} />
  </View>
);

export function SansCard({ certificateView: { host }, snapshot: { sans } }) {
  const copyText = useCopyText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const entries = useMemo(() => sortSansByMatch(host, sans), [host, sans]);
  const title = `Alternative names · ${sans.length}`;

  return (
    <Card title={title}>
      {!entries[0]?.match && (
        <AppText variant="caption" tone="danger">
          No name covers {host}.
        </AppText>
      )}
      {entries.slice(0, PREVIEW_COUNT).map((entry, index) => (
        <SanLine key={index} {...entry} />
      ))}
      {sans.length > PREVIEW_COUNT && (
        <View style={styles.links}>
          <TextLink
            label={`Show all ${sans.length}`}
            onPress={() => setIsSheetVisible(true)}
          />
          <TextLink
            label="Copy all"
            onPress={() => copyText('Names', sans.join('\n'))}
          />
        </View>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        isScrollable={false}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <VirtualList data={entries} renderItem={renderSheetItem} tabIndex={0} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between' },
  sheetItem: { paddingHorizontal: SPACING.card, paddingVertical: 6 },
});
