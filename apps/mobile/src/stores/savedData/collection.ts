import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/savedData';
import { tryParseJson } from './parseJson';

/** Must be pure and idempotent, because it may be replayed on freshly read records. */
export type RecordsUpdate<T> = (records: readonly T[]) => readonly T[];

/**
 * The records under one storage key, stored as JSON Lines. A line that fails `schema` does not
 * affect the other lines, and is written back verbatim.
 */
export class Collection<T> {
  records: readonly T[] = [];
  damagedLines: readonly string[] = [];
  isRead = false;
  /** The value of `key` as last read or written. */
  private storedText = '';
  /** The updates that `records` includes and `storedText` does not. */
  private pendingUpdates: RecordsUpdate<T>[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: v.GenericSchema<unknown, T>,
    private readonly onUpdate: () => void,
  ) {}

  get isDirty(): boolean {
    return this.pendingUpdates.length > 0;
  }

  updateRecords(update: RecordsUpdate<T>): void {
    this.records = update(this.records);
    this.pendingUpdates.push(update);
    this.onUpdate();
  }

  /** `storedKeys` lists the keys that exist, which saves a native call for each absent key. */
  async readFromStorage(storedKeys: readonly string[]): Promise<void> {
    if (storedKeys.includes(this.key)) await this.rebaseOnStoredRecords();
    this.isRead = true;
  }

  async writeToStorage(): Promise<void> {
    // Another browser tab may have written the key since it was read.
    await this.rebaseOnStoredRecords();
    const updateCount = this.pendingUpdates.length;
    const recordLines = this.records.map((record) => JSON.stringify(record));
    const text = [...recordLines, ...this.damagedLines].join('\n');
    if (text === '') await this.storage.removeItem(this.key);
    else await this.storage.setItem(this.key, text);
    this.storedText = text;
    this.pendingUpdates.splice(0, updateCount);
  }

  private async rebaseOnStoredRecords(): Promise<void> {
    const text = (await this.storage.getItem(this.key)) ?? '';
    if (text === this.storedText) return;
    const storedRecords: T[] = [];
    const damagedLines: string[] = [];
    for (const line of text.split('\n').filter(Boolean)) {
      const result = v.safeParse(this.schema, tryParseJson(line));
      if (result.success) storedRecords.push(result.output);
      else damagedLines.push(line);
    }
    this.storedText = text;
    this.damagedLines = damagedLines;
    this.records = storedRecords;
    for (const update of this.pendingUpdates) this.records = update(this.records);
  }
}
