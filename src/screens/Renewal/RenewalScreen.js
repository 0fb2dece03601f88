export function RenewalScreen() {
  return null;
}
