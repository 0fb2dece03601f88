import { readFileSync } from 'node:fs';

export const FIELDS_BY_PATH = JSON.parse(
  readFileSync(new URL('../../fixtures/1.0.0/firestore.json', import.meta.url)),
);

/** Returns the documents of collectionId that release 1.0.0 wrote. */
export function listReleasedDocuments(collectionId) {
  return Object.entries(FIELDS_BY_PATH)
    .filter(([path]) => path.split('/').at(-2) === collectionId)
    .map(([, fields]) => fields);
}
