/** Keeps the last published widget summary in memory. */
export function createFakeWidgets() {
  let publishedSummary = null;
  return {
    async publishSummary(summary) {
      publishedSummary = summary;
    },
    getPublishedSummary: () => publishedSummary,
  };
}
