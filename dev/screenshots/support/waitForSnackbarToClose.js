/** Waits until the confirmation of the previous step no longer covers the screen. */
export function waitForSnackbarToClose(page) {
  return page.getByTestId('snackbar').waitFor({ state: 'hidden' });
}
