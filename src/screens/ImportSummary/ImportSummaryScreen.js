export function ImportSummaryScreen() {
  return null;
}
