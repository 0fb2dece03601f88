export function WebhookChannelScreen() {
  return null;
}
