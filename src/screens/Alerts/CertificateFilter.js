import { formatEndpoint } from '@certleaf/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { OptionRow } from '../../components/OptionSheet.js';
import { SearchField } from '../../components/SearchField.js';
import {
  DEFAULT_LIST_OPTIONS,
  queryCertificates,
} from '../../domain/listQuery.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useEvents } from '../../hooks/useEvents.js';
import { SPACING } from '../../theme.js';

const ALL_CERTIFICATES_LABEL = 'All certificates';
const LIST_OPTIONS = { ...DEFAULT_LIST_OPTIONS, sortKey: 'domain' };

/** certificate is null when the alerts are not filtered. */
export function CertificateFilterChip({ certificate, onPress }) {
  const label = certificate
    ? formatEndpoint(certificate)
    : ALL_CERTIFICATES_LABEL;
  return (
    <ChipGroup>
      <Chip
        label={label}
        accessibilityLabel={`Filter by certificate: ${label}`}
        trailingIcon="chevron-down"
        isSelected={certificate !== null}
        onPress={onPress}
      />
    </ChipGroup>
  );
}

function CertificateOption({ certificate, isSelected, onSelect }) {
  const { unreadCount } = useEvents(certificate.id);
  return (
    <OptionRow
      label={formatEndpoint(certificate)}
      description={certificate.label}
      badge={
        unreadCount > 0 && <Badge label={`${unreadCount} unread`} tone="link" />
      }
      isSelected={isSelected}
      onPress={() => onSelect(certificate.id)}
    />
  );
}

function CertificateOptions({ selectedId, onSelect }) {
  const certificates = useCertificates();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => queryCertificates(certificates, searchText, LIST_OPTIONS),
    [certificates, searchText],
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
      <FlashList
        // A new search starts at the top of its results.
        key={searchText}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <CertificateOption
            certificate={item}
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
