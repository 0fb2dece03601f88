import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns { showMessage(text, action?) }, where action is { label, onPress }. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
