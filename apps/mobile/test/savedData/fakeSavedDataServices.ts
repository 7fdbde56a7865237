import type { FileTransfer, KeyValueStorage, SavedDataServices } from '@/services/savedData';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The key of every successful write or removal, in order. */
  writtenKeys: string[];
  unreadableKeys: Set<string>;
  isListingFailing: boolean;
  isWriteFailing: boolean;
}

export interface FakeFileTransfer extends FileTransfer {
  exportedFiles: { fileName: string; text: string }[];
  /** The file that the picker returns; `null` cancels it. */
  bytesToPick: Uint8Array | null;
}

export interface FakeSavedDataServices extends SavedDataServices {
  storage: FakeStorage;
  fileTransfer: FakeFileTransfer;
}

function createFakeStorage(initialEntries: Record<string, string>): FakeStorage {
  function recordWrite(key: string): void {
    if (storage.isWriteFailing) throw new Error('database or disk is full');
    storage.writtenKeys.push(key);
  }

  const storage: FakeStorage = {
    entries: new Map(Object.entries(initialEntries)),
    writtenKeys: [],
    unreadableKeys: new Set(),
    isListingFailing: false,
    isWriteFailing: false,
    async getAllKeys() {
      if (storage.isListingFailing) throw new Error('database cannot be opened');
      return [...storage.entries.keys()];
    },
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error(`cannot read key ${key}`);
      return storage.entries.get(key) ?? null;
    },
    async setItem(key, value) {
      recordWrite(key);
      storage.entries.set(key, value);
    },
    async removeItem(key) {
      recordWrite(key);
      storage.entries.delete(key);
    },
  };
  return storage;
}

function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    exportedFiles: [],
    bytesToPick: null,
    async exportJsonFile(fileName, text) {
      fileTransfer.exportedFiles.push({ fileName, text });
    },
    async pickFile(maxByteCount) {
      const bytes = fileTransfer.bytesToPick;
      if (!bytes) return { status: 'cancelled' };
      return bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', bytes };
    },
  };
  return fileTransfer;
}

export function createFakeSavedDataServices(
  initialEntries: Record<string, string> = {},
): FakeSavedDataServices {
  return {
    storage: createFakeStorage(initialEntries),
    generateId: () => crypto.randomUUID(),
    fileTransfer: createFakeFileTransfer(),
    layoutDirection: null,
  };
}
