import { formatEndpoint } from '@certleaf/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { Chip } from '../../components/ui/Chip.js';
import { OptionRow } from '../../components/ui/OptionSheet.js';
import { SearchField } from '../../components/ui/SearchField.js';
import { VirtualList } from '../../components/ui/VirtualList.js';
import {
  DEFAULT_LIST_OPTIONS,
  queryCertificates,
} from '../../domain/certificates/listQuery.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { SPACING } from '../../theme.js';

const ALL_CERTIFICATES_LABEL = 'All certificates';
const LIST_OPTIONS = { ...DEFAULT_LIST_OPTIONS, sortKey: 'domain' };

/** certificateView is null when the alerts are not filtered by certificate. */
export function CertificateFilterChip({ certificateView, onPress }) {
  const label = certificateView
    ? formatEndpoint(certificateView)
    : ALL_CERTIFICATES_LABEL;
  return (
    <Chip
      label={certificateView?.host ?? label}
      suffix={certificateView && `:${certificateView.port}`}
      accessibilityLabel={`Filter by certificate: ${label}`}
      trailingIcon="chevron-down"
      isSelected={certificateView !== null}
      onPress={onPress}
    />
  );
}

function CertificateOption({ certificateView, isSelected, onSelect }) {
  const { unreadCount, unloadedUnreadCount } = useEvents(certificateView.id);
  const badgeLabel = `${unreadCount}${unloadedUnreadCount > 0 ? '+' : ''} unread`;
  return (
    <OptionRow
      label={formatEndpoint(certificateView)}
      title={<EndpointText endpoint={certificateView} />}
      description={certificateView.label}
      badge={unreadCount > 0 && <Badge label={badgeLabel} tone="link" />}
      isSelected={isSelected}
      onPress={() => onSelect(certificateView.id)}
    />
  );
}

function CertificateOptions({ selectedId, onSelect }) {
  const certificateViews = useCertificateViews();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => queryCertificates(certificateViews, searchText, LIST_OPTIONS),
    [certificateViews, searchText],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search certificates"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <VirtualList
        // A new search starts at the top of its results.
        key={searchText}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CertificateOption
            certificateView={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        ListHeaderComponent={
          searchText === '' ? (
            <OptionRow
              label={ALL_CERTIFICATES_LABEL}
              isSelected={selectedId === null}
              onPress={() => onSelect(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <AppText tone="muted" style={styles.noMatch}>
            No certificate matches. Try part of a domain, label or issuer.
          </AppText>
        }
      />
    </>
  );
}

/** onSelect receives a certificate id, or null for all certificates. */
export function CertificateFilterSheet({
  isVisible,
  selectedId,
  onSelect,
  onDismiss,
}) {
  return (
    <BottomSheet
      title="Show alerts for"
      isVisible={isVisible}
      isScrollable={false}
      onDismiss={onDismiss}
    >
      <CertificateOptions selectedId={selectedId} onSelect={onSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.card, paddingBottom: 8 },
  noMatch: { padding: SPACING.screen, textAlign: 'center' },
});
