/** Copies value as a request or a response would. */
export function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}
