export function EmailChannelScreen() {
  return null;
}
