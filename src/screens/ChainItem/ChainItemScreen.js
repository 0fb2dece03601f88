export function ChainItemScreen() {
  return null;
}
