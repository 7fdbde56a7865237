import type { StoreApi } from 'zustand/vanilla';
import type { NativeLayoutDirection } from '@/services/savedData';
import { reloadAttemptSchema } from './records';
import type { Repository } from './repository';
import type { SettingsState } from './settingsStore';
import { RELOAD_ATTEMPT_KEY } from './storageKeys';

/**
 * Keeps the native layout direction equal to that of `uiLanguage`, after each read and each change
 * of language. The app reloads only when every change is saved. Each attempt is recorded first, so
 * a host that resets the direction on load, as Expo Go does, cannot cause a reload loop.
 */
export function startLayoutDirectionSync(
  repository: Repository,
  settings: StoreApi<SettingsState>,
  layoutDirection: NativeLayoutDirection,
): void {
  const reloadAttempts = repository.openCollection(RELOAD_ATTEMPT_KEY, reloadAttemptSchema);

  function clearReloadAttempt(): void {
    if (reloadAttempts.records.length > 0) reloadAttempts.updateRecords(() => []);
  }

  async function syncDirection(): Promise<void> {
    const isRightToLeft = settings.getState().uiLanguage === 'ar';
    layoutDirection.setRightToLeftForNextLoad(isRightToLeft);
    if (layoutDirection.isRightToLeft === isRightToLeft) return clearReloadAttempt();
    if (reloadAttempts.records[0]?.isRightToLeft === isRightToLeft) return;

    const attempt = { isRightToLeft };
    reloadAttempts.updateRecords(() => [attempt]);
    const isEverythingSaved = await repository.writeCollections();
    if (!isEverythingSaved) return clearReloadAttempt();
    // The language may have changed back during the write, which clears the attempt.
    if (reloadAttempts.records[0] === attempt) await layoutDirection.reloadApp();
  }

  repository.addReadListener(() => void syncDirection());
  settings.subscribe((state, previousState) => {
    if (state.uiLanguage !== previousState.uiLanguage) void syncDirection();
  });
}
