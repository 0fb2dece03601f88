/** Scrolls until the first element that holds text is at the top of the screen. */
export function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the confirmation of the previous step no longer covers the screen. */
export function waitForSnackbarToClose(page) {
  return page.getByTestId('snackbar').waitFor({ state: 'hidden' });
}
