import { readFileSync } from 'node:fs';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../dev/environment';
import { CommandError } from './localBackend/runCommand';

const INDEX_USAGE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
}

type ReportedIndex = Omit<CompositeIndex, 'collectionGroup'> & { name: string };

/** The fields before the last are equality filters, whose order in an index does not matter. */
function describeIndex({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  const lastField = descriptions.pop();
  return `${collectionGroup} (${queryScope}): ${[...descriptions.sort(), lastField].join(', ')}`;
}

/** An index on one field of a collection group is declared as an override of that field. */
function readDeclaredIndexes(): CompositeIndex[] {
  const file: { indexes: CompositeIndex[]; fieldOverrides: FieldOverride[] } = JSON.parse(
    readFileSync('firestore.indexes.json', 'utf8'),
  );
  const singleFieldIndexes = file.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...file.indexes, ...singleFieldIndexes];
}

async function fetchUsedIndexes(): Promise<CompositeIndex[]> {
  const response = await fetch(INDEX_USAGE_URL);
  const { reports = [] }: { reports?: { index: ReportedIndex }[] } = await response.json();
  return reports.map(({ index }) => ({ ...index, collectionGroup: index.name.split('/')[5] }));
}

/** The emulator answers every query, whereas production refuses one that has no index. */
export async function assertIndexCoverage(): Promise<void> {
  const declaredIndexes = new Set(readDeclaredIndexes().map(describeIndex));
  const usedIndexes = (await fetchUsedIndexes()).map(describeIndex);
  const missingIndexes = usedIndexes.filter((index) => !declaredIndexes.has(index));
  if (missingIndexes.length > 0) {
    throw new CommandError(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  }
  console.log(`firestore.indexes.json has all ${usedIndexes.length} indexes that the tests used.`);
}
