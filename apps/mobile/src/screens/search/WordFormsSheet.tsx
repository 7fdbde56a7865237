import type { WordFormAnalysis } from '@mathani/quran/search';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { SheetControl } from '@/ui/useSheet';
import { WordFormGroup } from './WordFormGroup';

interface WordFormsSheetProps extends WordFormAnalysis {
  control: SheetControl;
  verseCount: number;
}

export function WordFormsSheet({
  control,
  forms,
  occurrenceCount,
  verseCount,
}: WordFormsSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  const totals = [
    formatMessage('count.verses', { count: verseCount }),
    formatMessage('search.occurrences', { count: occurrenceCount }),
  ];

  return (
    <Sheet control={control} title={formatMessage('forms.title')}>
      <Text aria-live="polite" color="secondary" className="pb-1">
        {totals.join(formatMessage('common.separator'))}
      </Text>
      <WordFormGroup
        title={formatMessage('forms.matched')}
        forms={forms.filter(({ isInner }) => !isInner)}
      />
      <WordFormGroup
        title={formatMessage('forms.inner')}
        forms={forms.filter(({ isInner }) => isInner)}
      />
    </Sheet>
  );
}
