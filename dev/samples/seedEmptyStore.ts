import { applyChangeSet, EMPTY_TABLES } from '../../src/domain/records/tables';
import { serializeChanges } from '../../src/services/storage/format';
import type { KeyValueStore } from '../../src/services/types';
import type { ChangeSet } from '../../src/types/records';

export async function seedEmptyStore(
  keyValueStore: KeyValueStore,
  buildRecords: () => ChangeSet,
): Promise<void> {
  const { schemaVersion } = await keyValueStore.getMany(['schemaVersion']);
  if (schemaVersion === null) {
    const tables = applyChangeSet(EMPTY_TABLES, buildRecords());
    await keyValueStore.setMany(serializeChanges(null, { tables, documents: {} }));
  }
}
