import { getJuzStart, getVerseDivisions } from '@mathani/content';
import type { ReactNode } from 'react';
import { NumberedRow } from '@/components/NumberedRow';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';

export function JuzRow({ juz, onPress }: { juz: number; onPress: () => void }): ReactNode {
  const { formatMessage, formatVerseTitle } = useLocale();
  const start = getJuzStart(juz);
  return (
    <NumberedRow
      number={juz}
      title={formatMessage('verse.juz', { juz })}
      detail={formatVerseTitle(start)}
      onPress={onPress}
      trailing={
        <Text variant="caption" color="secondary">
          {formatMessage('verse.page', { page: getVerseDivisions(start).page })}
        </Text>
      }
    />
  );
}
