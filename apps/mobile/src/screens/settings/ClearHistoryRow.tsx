import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { MenuRow } from '@/ui/MenuRow';
import { useSheet } from '@/ui/useSheet';

export function ClearHistoryRow(): ReactNode {
  const { formatMessage } = useLocale();
  const stores = useStores();
  const confirmationSheet = useSheet();
  const count = useAppStore('searchHistory', (state) => state.entries.length);

  const clearHistory = (): void => {
    stores.searchHistory.getState().clearHistory();
    stores.toast.getState().showToast(formatMessage('settings.historyCleared'));
  };

  return (
    <>
      <MenuRow
        icon={Eraser}
        label={formatMessage('settings.clearHistory')}
        detail={formatMessage(count > 0 ? 'settings.historyCount' : 'settings.historyEmpty', {
          count,
        })}
        disabled={count === 0}
        onPress={confirmationSheet.open}
      />
      <ConfirmationSheet
        control={confirmationSheet}
        title={formatMessage('settings.clearHistoryTitle')}
        message={formatMessage('settings.clearHistoryMessage')}
        confirmLabel={formatMessage('common.clear')}
        onConfirm={clearHistory}
      />
    </>
  );
}
