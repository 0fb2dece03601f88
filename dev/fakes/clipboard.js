/** Records each copied text in copiedTexts. */
export function createFakeClipboard() {
  const copiedTexts = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}
