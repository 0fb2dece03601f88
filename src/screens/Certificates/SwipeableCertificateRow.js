import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../components/Card.js';
import { CertificateRow } from '../../components/CertificateRow.js';
import { SMALL_RING } from '../../components/DaysRing.js';
import { Icon } from '../../components/Icon.js';
import { SwipeActions } from './SwipeActions.js';

function createSwipeActions(certificate, rowActions) {
  const { paused } = certificate;
  return [
    {
      name: 'togglePause',
      label: paused ? 'Resume' : 'Pause',
      icon: paused ? 'play' : 'pause',
      onPress: () => rowActions.setPaused([certificate], !paused),
    },
    {
      name: 'delete',
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => rowActions.requestDeletion([certificate]),
    },
  ];
}

/** Returns the props that offer actions to a screen reader, which cannot swipe. */
function createAccessibilityProps(actions) {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}

function SelectionMark({ isSelected }) {
  return (
    <View style={styles.selectionMark}>
      <Icon
        name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
        size={28}
        tone={isSelected ? 'link' : 'muted'}
      />
    </View>
  );
}

function InteractiveRow({
  certificate,
  isFirst,
  isLast,
  isIssuerHidden,
  isSelecting,
  isSelected,
  rowActions,
}) {
  const swipeActions = createSwipeActions(certificate, rowActions);
  const toggleSelection = () => rowActions.toggleSelection(certificate.id);
  const rowProps = isSelecting
    ? {
        leading: <SelectionMark isSelected={isSelected} />,
        accessibilityRole: 'checkbox',
        'aria-checked': isSelected,
        onPress: toggleSelection,
      }
    : {
        ...createAccessibilityProps([
          ...swipeActions,
          { name: 'select', label: 'Select', onPress: toggleSelection },
        ]),
        onPress: () => rowActions.openDetails(certificate.id),
      };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions
        rowId={certificate.id}
        actions={swipeActions}
        isEnabled={!isSelecting}
      >
        <CertificateRow
          certificate={certificate}
          isIssuerHidden={isIssuerHidden}
          onLongPress={toggleSelection}
          {...rowProps}
        />
      </SwipeActions>
    </CardSegment>
  );
}

export const SwipeableCertificateRow = memo(InteractiveRow);

const styles = StyleSheet.create({
  selectionMark: {
    width: SMALL_RING.size,
    height: SMALL_RING.size,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
