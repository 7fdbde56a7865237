import type { Bookmark } from '@/stores/savedData/records';
import { createSavedDataStores } from '@/stores/savedDataStores';
import { createFakeSavedDataServices } from './fakeSavedDataServices';

/** Starts the stores on `services`. Calling it again with the same services is an app restart. */
export async function loadStores(services = createFakeSavedDataServices()) {
  const stores = createSavedDataStores(services);
  await stores.savedData.getState().load();
  return { ...stores, services, flushWrites: stores.savedData.getState().flushWrites };
}

export function buildBookmark(verseId: string, note = ''): Bookmark {
  const timestamp = '2027-01-01T08:00:00.000Z';
  return { id: crypto.randomUUID(), verseId, note, createdAt: timestamp, updatedAt: timestamp };
}
