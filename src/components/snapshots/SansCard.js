import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAlternativeNames } from '../../domain/certificates/detailsView.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { AppText } from '../ui/AppText.js';
import { BottomSheet } from '../ui/BottomSheet.js';
import { Card } from '../ui/Card.js';
import { FieldList } from '../ui/CopyableField.js';
import { TextLink } from '../ui/TextLink.js';
import { VirtualList } from '../ui/VirtualList.js';
import { AlternativeNameRow } from './AlternativeNameRow.js';

const PREVIEW_COUNT = 4;

export function SansCard({ certificateView, snapshot }) {
  const { host, acceptedFindings } = certificateView;
  const copyText = useCopyText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const entries = useMemo(
    () => listAlternativeNames(host, snapshot),
    [host, snapshot],
  );
  const title = `Alternative names · ${entries.length}`;
  const isHostCovered = ['exact', 'wildcard'].includes(entries[0]?.kind);
  const renderRow = ({ item, index }) => (
    <AlternativeNameRow
      key={index}
      certificateView={certificateView}
      {...item}
    />
  );

  return (
    <Card title={title}>
      {!isHostCovered && (
        <AppText
          variant="caption"
          tone={
            acceptedFindings.includes('hostnameMismatch') ? 'muted' : 'danger'
          }
        >
          No name covers {host}.
        </AppText>
      )}
      <FieldList>
        {entries
          .slice(0, PREVIEW_COUNT)
          .map((item, index) => renderRow({ item, index }))}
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
        <VirtualList data={entries} renderItem={renderRow} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 10,
  },
});
