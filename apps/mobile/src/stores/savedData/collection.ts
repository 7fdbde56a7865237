import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/savedData';
import { tryParseJson } from './parseJson';

export type RecordsUpdate<T> = (records: readonly T[]) => readonly T[];

/**
 * The records under one storage key, stored as JSON Lines. A line that fails `schema` does not
 * affect the other lines, and is written back verbatim.
 */
export class Collection<T> {
  records: readonly T[] = [];
  damagedLines: readonly string[] = [];
  isRead = false;
  isDirty = false;
  /** Updates made before a successful read, to be replayed on the stored records. */
  private pendingUpdates: RecordsUpdate<T>[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: v.GenericSchema<unknown, T>,
    private readonly onUpdate: () => void,
  ) {}

  updateRecords(update: RecordsUpdate<T>): void {
    this.records = update(this.records);
    this.isDirty = true;
    if (!this.isRead) this.pendingUpdates.push(update);
    this.onUpdate();
  }

  /** `storedKeys` lists the keys that exist, which saves a native call for each absent key. */
  async readFromStorage(storedKeys: readonly string[]): Promise<void> {
    const text = storedKeys.includes(this.key) ? await this.storage.getItem(this.key) : null;
    const storedRecords: T[] = [];
    const damagedLines: string[] = [];
    for (const line of (text ?? '').split('\n').filter(Boolean)) {
      const result = v.safeParse(this.schema, tryParseJson(line));
      if (result.success) storedRecords.push(result.output);
      else damagedLines.push(line);
    }
    this.records = storedRecords;
    this.damagedLines = damagedLines;
    for (const update of this.pendingUpdates.splice(0)) this.records = update(this.records);
    this.isRead = true;
  }

  async writeToStorage(): Promise<void> {
    const { records } = this;
    const lines = [...records.map((record) => JSON.stringify(record)), ...this.damagedLines];
    if (lines.length === 0) await this.storage.removeItem(this.key);
    else await this.storage.setItem(this.key, lines.join('\n'));
    this.isDirty = this.records !== records;
  }
}
