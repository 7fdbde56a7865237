/** The subset of AsyncStorage that saved data uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type FilePickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'tooLarge' } | { status: 'cancelled' };

/** Moves a file into or out of the app through a system dialog. */
export interface FileTransfer {
  exportJsonFile(fileName: string, text: string): Promise<void>;
  /** A file larger than `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<FilePickResult>;
}

/** The native layout direction, which is fixed until the app reloads. */
export interface NativeLayoutDirection {
  isRightToLeft: boolean;
  setRightToLeftForNextLoad(isRightToLeft: boolean): void;
  reloadApp(): Promise<void>;
}

export interface SavedDataServices {
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  generateId(): string;
  fileTransfer: FileTransfer;
  /** `null` in the browser, where the direction changes without a reload. */
  layoutDirection: NativeLayoutDirection | null;
}
