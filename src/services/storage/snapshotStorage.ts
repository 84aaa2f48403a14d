import { createSerialRunner } from '../serialRunner';
import type { KeyValueStore } from '../types';
import { parseSnapshot, serializeChanges, STORAGE_KEYS, type StorageSnapshot } from './format';

export interface SnapshotStorage {
  /** Resolves to null on a fresh install. */
  loadSnapshot(): Promise<StorageSnapshot | null>;
  /**
   * Waits for earlier writes, then writes every key of `getSnapshot()` that differs from the last
   * successful write, in one atomic call.
   */
  saveSnapshot(getSnapshot: () => StorageSnapshot): Promise<void>;
}

export function createSnapshotStorage(keyValueStore: KeyValueStore): SnapshotStorage {
  let savedSnapshot: StorageSnapshot | null | undefined;
  const runWriteTask = createSerialRunner();

  async function writeSnapshot(snapshot: StorageSnapshot): Promise<void> {
    if (savedSnapshot === undefined) {
      throw new Error('saveSnapshot was called before loadSnapshot succeeded');
    }
    const entries = serializeChanges(savedSnapshot, snapshot);
    if (Object.keys(entries).length > 0) {
      await keyValueStore.setMany(entries);
    }
    savedSnapshot = snapshot;
  }

  return {
    async loadSnapshot() {
      savedSnapshot = parseSnapshot(await keyValueStore.getMany(STORAGE_KEYS));
      return savedSnapshot;
    },
    saveSnapshot(getSnapshot) {
      return runWriteTask(() => writeSnapshot(getSnapshot()));
    },
  };
}
