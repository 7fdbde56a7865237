import { createStore, type StoreApi } from 'zustand/vanilla';
import { acknowledgementSchema } from './records';
import type { Repository } from './repository';
import { ACKNOWLEDGEMENT_KEY, FORMAT_VERSION } from './storageKeys';

export type SavedDataProblem = 'readFailure' | 'writeFailure' | 'damagedRecords' | 'laterVersion';

export interface SavedDataState {
  isLoaded: boolean;
  /** The most urgent problem that the user has not acknowledged. */
  problem: SavedDataProblem | null;
  /** Reads what is unread and writes what is unsaved, so it is also the retry. Never rejects. */
  load(): Promise<void>;
  /** Resolves to true when every change is in storage. */
  flushWrites(): Promise<boolean>;
  /** Hides `damagedRecords` or `laterVersion` for good. A failure clears only on success. */
  acknowledgeProblem(): void;
}

const NOTHING_ACKNOWLEDGED = { damagedRecordCount: 0, formatVersion: FORMAT_VERSION };

export function createSavedDataStore(repository: Repository): StoreApi<SavedDataState> {
  const acknowledgements = repository.openCollection(ACKNOWLEDGEMENT_KEY, acknowledgementSchema);

  function findProblem(): SavedDataProblem | null {
    const status = repository.status.getState();
    const [acknowledged = NOTHING_ACKNOWLEDGED] = acknowledgements.records;
    if (status.hasReadFailure) return 'readFailure';
    if (status.hasWriteFailure) return 'writeFailure';
    if (status.damagedRecordCount > acknowledged.damagedRecordCount) return 'damagedRecords';
    if (status.highestFormatVersion > acknowledged.formatVersion) return 'laterVersion';
    return null;
  }

  const store = createStore<SavedDataState>((set, get) => ({
    isLoaded: false,
    problem: null,
    load: repository.readCollections,
    flushWrites: repository.writeCollections,
    acknowledgeProblem() {
      const { damagedRecordCount, highestFormatVersion } = repository.status.getState();
      const patch =
        get().problem === 'laterVersion'
          ? { formatVersion: highestFormatVersion }
          : { damagedRecordCount };
      acknowledgements.updateRecords(([current = NOTHING_ACKNOWLEDGED]) => [
        { ...current, ...patch },
      ]);
      set({ problem: findProblem() });
    },
  }));
  repository.status.subscribe(({ isLoaded }) => {
    store.setState({ isLoaded, problem: findProblem() });
  });
  return store;
}
