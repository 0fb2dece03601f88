/** Returns the button whose accessible name equals or matches name. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the list row of endpoint ("host:port"). */
export function getCertificateRow(page, endpoint) {
  return page
    .getByRole('button')
    .and(page.locator(`[aria-label^="${endpoint},"]`));
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens Add from the list, types input and submits it. */
export async function submitDomain(page, input) {
  await pressButton(page, /^Add (domain|certificate)$/);
  await fillField(page, 'Domain or URL', input);
  await pressButton(page, 'Check and add');
}

/** Presses a button that calls functionName, and waits for the response. */
export async function pressAndAwaitCall(page, buttonName, functionName) {
  await Promise.all([
    page.waitForResponse(`**/${functionName}`),
    pressButton(page, buttonName),
  ]);
}
