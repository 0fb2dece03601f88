export function createDueCertificateAdapter(firestore) {
  return {
    /** Yields the paths of the due certificates, the longest overdue first. */
    async *listPages(nowMs, pageSize) {
      const query = firestore
        .collectionGroup('certificates')
        .where('nextCheckAt', '<=', nowMs)
        .orderBy('nextCheckAt')
        .select('nextCheckAt')
        .limit(pageSize);
      let lastDocument;
      do {
        const { docs } = await (
          lastDocument ? query.startAfter(lastDocument) : query
        ).get();
        if (docs.length > 0) {
          yield docs.map(document => document.ref.path);
        }
        lastDocument = docs[pageSize - 1];
      } while (lastDocument);
    },
  };
}
