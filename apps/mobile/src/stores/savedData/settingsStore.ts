import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { tryParseJson } from './parseJson';
import { settingsSchema, type Settings } from './records';
import type { Repository } from './repository';
import { SETTINGS_KEY } from './storageKeys';

export interface SettingsState extends Settings {
  /** Throws when a field of `patch` is out of range. */
  updateSettings(patch: Partial<Settings>): void;
}

/** Takes the valid fields of `damagedLine`, and the default for every other field. */
function recoverSettings(damagedLine = '{}'): Settings {
  const validFields = Object.entries(tryParseJson(damagedLine) ?? {}).filter(([name, value]) =>
    v.is(settingsSchema, { [name]: value }),
  );
  return v.parse(settingsSchema, Object.fromEntries(validFields));
}

export function createSettingsStore(repository: Repository): StoreApi<SettingsState> {
  const collection = repository.openCollection(SETTINGS_KEY, settingsSchema);
  const resolveSettings = ([settings]: readonly Settings[]): Settings =>
    settings ?? recoverSettings(collection.damagedLines[0]);

  const store = createStore<SettingsState>((set) => ({
    ...resolveSettings(collection.records),
    updateSettings(patch) {
      collection.updateRecords((records) => [
        v.parse(settingsSchema, { ...resolveSettings(records), ...patch }),
      ]);
      set(resolveSettings(collection.records));
    },
  }));
  repository.addReadListener(() => store.setState(resolveSettings(collection.records)));
  return store;
}
