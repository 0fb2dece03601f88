/** Scrolls until the first element that holds text is at the top of the screen. */
export function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}
