import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CertificateRow } from '../../components/certificates/CertificateRow.js';
import { SMALL_RING } from '../../components/certificates/DaysRing.js';
import { CardSegment } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { SwipeActions } from './SwipeActions.js';

function createSwipeActions(certificateView, rowActions) {
  const { paused } = certificateView;
  return [
    {
      name: 'togglePause',
      label: paused ? 'Resume' : 'Pause',
      icon: paused ? 'play' : 'pause',
      onPress: () => rowActions.setPaused([certificateView], !paused),
    },
    {
      name: 'delete',
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => rowActions.requestDeletion([certificateView]),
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
  certificateView,
  isFirst,
  isLast,
  isIssuerHidden,
  isSelecting,
  isSelected,
  rowActions,
}) {
  const swipeActions = createSwipeActions(certificateView, rowActions);
  const toggleSelection = () => rowActions.toggleSelection(certificateView.id);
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
        onPress: () => rowActions.openDetails(certificateView.id),
      };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions actions={swipeActions} isEnabled={!isSelecting}>
        <CertificateRow
          certificateView={certificateView}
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
