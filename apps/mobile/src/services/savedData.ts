/** The subset of AsyncStorage that saved data uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SavedDataServices {
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  generateId(): string;
}
