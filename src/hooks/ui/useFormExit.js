import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the user leaves a form with unsaved input. Render
 * <ConfirmDialog {...dialogProps} />, and call leaveScreen(action?) after a save.
 */
export function useFormExit(hasUnsavedInput = false) {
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

  function leaveScreen(action = CommonActions.goBack()) {
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      isExitAllowed.current = true;
      navigation.dispatch(action);
    }
  }

  return {
    leaveScreen,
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
