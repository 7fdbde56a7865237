import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/savedData';
import { Collection } from './collection';
import { findHighestFormatVersion, FORMAT_VERSION } from './storageKeys';

export interface RepositoryStatus {
  /** True once the first read has settled, whether or not it succeeded. */
  isLoaded: boolean;
  hasReadFailure: boolean;
  hasWriteFailure: boolean;
  damagedRecordCount: number;
  highestFormatVersion: number;
}

/** Runs the reads and writes of all collections in order. Its promises never reject. */
export interface Repository {
  status: StoreApi<RepositoryStatus>;
  openCollection<T>(key: string, schema: GenericSchema<unknown, T>): Collection<T>;
  /** `listener` runs after each read, before `status` changes. */
  addReadListener(listener: () => void): void;
  /** Reads every collection that has not been read yet, then writes pending changes. */
  readCollections(): Promise<void>;
  /** Resolves to true when no unsaved change remains. */
  writeCollections(): Promise<boolean>;
}

type UntypedCollection = Omit<Collection<unknown>, 'updateRecords'>;

export function createRepository(storage: KeyValueStorage): Repository {
  const collections: UntypedCollection[] = [];
  const readListeners: (() => void)[] = [];
  const status = createStore<RepositoryStatus>(() => ({
    isLoaded: false,
    hasReadFailure: false,
    hasWriteFailure: false,
    damagedRecordCount: 0,
    highestFormatVersion: FORMAT_VERSION,
  }));
  let queue = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    queue = queue.then(task);
    return queue;
  }

  async function readUnreadCollections(): Promise<void> {
    const storedKeys = await storage.getAllKeys().catch(() => null);
    if (storedKeys) {
      const unread = collections.filter(({ isRead }) => !isRead);
      await Promise.allSettled(unread.map((collection) => collection.readFromStorage(storedKeys)));
    }
    readListeners.forEach((listener) => listener());
    status.setState({
      isLoaded: true,
      hasReadFailure: collections.some(({ isRead }) => !isRead),
      damagedRecordCount: collections.flatMap(({ damagedLines }) => damagedLines).length,
      highestFormatVersion: findHighestFormatVersion(storedKeys ?? []),
    });
  }

  async function writeDirtyCollections(): Promise<void> {
    const dirty = collections.filter(({ isRead, isDirty }) => isRead && isDirty);
    if (dirty.length === 0) return;
    const results = await Promise.allSettled(
      dirty.map((collection) => collection.writeToStorage()),
    );
    const hasWriteFailure = results.some((result) => result.status === 'rejected');
    status.setState({ hasWriteFailure });
    // A collection may have changed during the write.
    if (!hasWriteFailure) await writeDirtyCollections();
  }

  async function writeCollections(): Promise<boolean> {
    await enqueueTask(writeDirtyCollections);
    return collections.every(({ isDirty }) => !isDirty);
  }

  return {
    status,
    openCollection(key, schema) {
      const collection = new Collection(storage, key, schema, () => void writeCollections());
      collections.push(collection);
      return collection;
    },
    addReadListener(listener) {
      readListeners.push(listener);
    },
    async readCollections() {
      await enqueueTask(readUnreadCollections);
      await writeCollections();
    },
    writeCollections,
  };
}
