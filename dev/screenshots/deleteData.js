import { pressButton } from '../driver/userActions.js';

export async function captureConfirmation(app, capture) {
  await app.openRoute('Settings');
  await pressButton(app.page, 'Delete cloud data');
  await capture('confirmation');
}
