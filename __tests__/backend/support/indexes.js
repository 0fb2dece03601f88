import { readFileSync } from 'node:fs';

const INDEX_CONFIG = JSON.parse(
  readFileSync(new URL('../../../firestore.indexes.json', import.meta.url)),
);

const EQUALITY_OPERATORS = ['ARRAY_CONTAINS', 'EQUAL', 'IN', 'IS_NULL'];

const DEFAULT_FIELD_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
];

function listFilters(filter) {
  if (!filter) {
    return [];
  }
  return filter.compositeFilter
    ? filter.compositeFilter.filters.flatMap(listFilters)
    : [filter.fieldFilter ?? filter.unaryFilter];
}

/** Returns the index that Firestore needs to run a StructuredQuery. */
function getRequiredIndex({ from: [source], where, orderBy = [] }) {
  const equalityFields = [];
  const orderByField = new Map(
    orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
  );
  for (const { field, op } of listFilters(where)) {
    if (EQUALITY_OPERATORS.includes(op)) {
      equalityFields.push(field.fieldPath);
    } else if (!orderByField.has(field.fieldPath)) {
      orderByField.set(field.fieldPath, 'ASCENDING');
    }
  }
  orderByField.delete('__name__');
  return {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: equalityFields.map(fieldPath => ({
      fieldPath,
      order: 'ASCENDING',
    })),
    sortFields: [...orderByField].map(([fieldPath, order]) => ({
      fieldPath,
      order,
    })),
  };
}

function findOverride(collectionGroup, fieldPath) {
  return INDEX_CONFIG.fieldOverrides.find(
    override =>
      override.collectionGroup === collectionGroup &&
      override.fieldPath === fieldPath,
  );
}

function hasFieldIndex({ collectionGroup, queryScope }, { fieldPath, order }) {
  const override =
    findOverride(collectionGroup, fieldPath) ??
    findOverride(collectionGroup, '*');
  const indexes = override?.indexes ?? DEFAULT_FIELD_INDEXES;
  return indexes.some(
    index => index.queryScope === queryScope && index.order === order,
  );
}

function hasCompositeIndex({ collectionGroup, queryScope }, fields) {
  return INDEX_CONFIG.indexes.some(
    index =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      JSON.stringify(index.fields) === JSON.stringify(fields),
  );
}

/** The emulator runs any query; production rejects one that has no index. */
export function assertQueryIsIndexed(structuredQuery) {
  const requiredIndex = getRequiredIndex(structuredQuery);
  const { equalityFields, sortFields } = requiredIndex;
  const fields = [...equalityFields, ...sortFields];
  const isIndexed =
    sortFields.length === 0 || fields.length === 1
      ? fields.every(field => hasFieldIndex(requiredIndex, field))
      : hasCompositeIndex(requiredIndex, fields);
  if (!isIndexed) {
    throw new Error(
      `firestore.indexes.json has no index for ${JSON.stringify(requiredIndex)}`,
    );
  }
}

/** Production keeps a document past its deleteAt unless a TTL policy exists. */
export function assertWriteHasTtlPolicy({ update }) {
  if (!update?.fields.deleteAt) {
    return;
  }
  const collectionGroup = update.name.split('/').at(-2);
  if (!findOverride(collectionGroup, 'deleteAt')?.ttl) {
    throw new Error(
      `firestore.indexes.json has no TTL policy for ${collectionGroup}`,
    );
  }
}
