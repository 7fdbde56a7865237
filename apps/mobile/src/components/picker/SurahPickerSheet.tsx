import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Sheet } from '@/ui/Sheet';
import type { SheetControl } from '@/ui/useSheet';
import { SurahPickerList } from './SurahPickerList';

interface SurahPickerSheetProps {
  control: SheetControl;
  onSelect: (surah: number) => void;
}

export function SurahPickerSheet({ control, onSelect }: SurahPickerSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Sheet control={control} title={formatMessage('picker.chooseSurah')} isFullHeight>
      <SurahPickerList onSelect={(surah) => control.closeAndRun(() => onSelect(surah))} />
    </Sheet>
  );
}
