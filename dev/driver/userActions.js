/** Returns the button whose accessible name is exactly name. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the list row of endpoint ("host:port"). */
export function getCertificateRow(page, endpoint) {
  return page
    .getByRole('button')
    .and(page.locator(`[aria-label^="${endpoint},"]`));
}

/** Opens Add from the list, types input and submits it. */
export async function submitDomain(page, input) {
  await getButton(page, /^Add (domain|certificate)$/).click();
  await page.getByRole('textbox', { name: 'Domain or URL' }).fill(input);
  await getButton(page, 'Check and add').click();
}

/** Presses a button that calls functionName, and waits for the response. */
export async function pressAndAwaitCall(page, buttonName, functionName) {
  await Promise.all([
    page.waitForResponse(`**/${functionName}`),
    getButton(page, buttonName).click(),
  ]);
}
