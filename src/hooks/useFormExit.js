import { CommonActions, useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from './useDiscardGuard.js';

/**
 * Returns the props of the discard dialog, and leaveScreen(action?), which skips
 * that dialog. It does nothing if the user left while a request was running.
 */
export function useFormExit(hasUnsavedInput = false) {
  const navigation = useNavigation();
  const { allowExit, dialogProps } = useDiscardGuard(hasUnsavedInput);

  function leaveScreen(action = CommonActions.goBack()) {
    if (navigation.isFocused()) {
      allowExit();
      navigation.dispatch(action);
    }
  }

  return { leaveScreen, dialogProps };
}
