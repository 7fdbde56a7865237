import { createStore, type StoreApi } from 'zustand/vanilla';
import { readingPositionSchema, type ReadingPosition } from './records';
import type { Repository } from './repository';
import { POSITION_KEY } from './storageKeys';

const WRITE_INTERVAL_MS = 2000;

export interface PositionState {
  position: ReadingPosition | null;
  /** Updates `position` at once, and writes it at most once every 2 seconds. */
  savePosition(position: Omit<ReadingPosition, 'updatedAt'>): void;
  /** Writes a pending position without waiting for the interval to end. */
  flushPosition(): void;
}

export function createPositionStore(repository: Repository): StoreApi<PositionState> {
  const collection = repository.openCollection(POSITION_KEY, readingPositionSchema);
  let pendingPosition: ReadingPosition | null = null;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function flushPosition(): void {
    if (!pendingPosition) return;
    const records = [pendingPosition];
    pendingPosition = null;
    collection.updateRecords(() => records);
    clearTimeout(throttleTimer);
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      flushPosition();
    }, WRITE_INTERVAL_MS);
  }

  const store = createStore<PositionState>((set) => ({
    position: null,
    savePosition({ surah, verse, displayMode }) {
      pendingPosition = { surah, verse, displayMode, updatedAt: new Date().toISOString() };
      set({ position: pendingPosition });
      if (throttleTimer === undefined) flushPosition();
    },
    flushPosition,
  }));
  repository.addReadListener(() => {
    store.setState({ position: pendingPosition ?? collection.records[0] ?? null });
  });
  return store;
}
