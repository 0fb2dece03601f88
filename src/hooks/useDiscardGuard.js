import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the user leaves a form with unsaved input. Render
 * <ConfirmDialog {...dialogProps} />, and call allowExit() before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    dialogProps: {
      isVisible: blockedAction !== null,
      title: 'Discard what you typed?',
      message: 'It hasn’t been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(blockedAction),
      onDismiss: () => setBlockedAction(null),
    },
  };
}
