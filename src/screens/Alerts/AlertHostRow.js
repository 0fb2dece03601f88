import { formatEndpoint } from '@certleaf/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Icon } from '../../components/ui/Icon.js';
import { ICON_TILE_SIZE } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { joinParts } from '../../domain/format.js';
import { LABEL_BY_RESOLUTION } from './resolutionLabels.js';

function getStateLabel({ isLeft, resolution }, isRenewal) {
  if (resolution !== null || !isRenewal) {
    return LABEL_BY_RESOLUTION[resolution];
  }
  return isLeft ? 'Old certificate at its last check' : 'Renewed';
}

function getStateIcon({ isLeft, resolution }) {
  if (isLeft) {
    return { name: 'alert-circle-outline', tone: 'warning' };
  }
  return resolution === 'edited' || resolution === 'accepted'
    ? { name: 'minus-circle-outline', tone: 'muted' }
    : { name: 'check-circle', tone: 'ok' };
}

/** One host under an expanded alert. */
export const AlertHostRow = memo(function AlertHostRowContent({
  host,
  isRenewal,
  onPress,
}) {
  const parts = [getStateLabel(host, isRenewal), host.label].filter(Boolean);

  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <Icon {...getStateIcon(host)} size={20} />
        </View>
      }
      title={
        <AppText>
          <EndpointText endpoint={host} isDefaultPortHidden />
        </AppText>
      }
      subtitle={joinParts(parts)}
      hasChevron
      accessibilityLabel={[formatEndpoint(host), ...parts].join(', ')}
      onPress={() => onPress(host)}
    />
  );
});

const styles = StyleSheet.create({
  icon: { width: ICON_TILE_SIZE, alignItems: 'center' },
});
