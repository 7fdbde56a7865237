import { getLetterTable, type StatsScope } from '@mathani/content/stats';
import { sumNumbers } from '@mathani/quran/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { LetterTableRow, NumberCell } from './LetterTableRow';
import { SectionCard } from './SectionCard';

export function LetterTable({ scope }: { scope: StatsScope }): ReactNode {
  const { formatMessage } = useLocale();
  const title = formatMessage('stats.letterTable');
  const rows = getLetterTable(scope);
  const occurrenceCounts = rows.map(({ letterCount }) => letterCount);
  const largestCount = Math.max(...occurrenceCounts);
  const absentLetters = rows.filter((row) => row.letterCount === 0).map(({ letter }) => letter);

  return (
    <SectionCard title={title}>
      <View role="table" aria-label={title} className="px-1">
        <View role="row" className="flex-row pb-1">
          <Text role="columnheader" variant="caption" color="secondary" className="flex-1">
            {formatMessage('stats.letter')}
          </Text>
          <NumberCell role="columnheader" variant="caption" color="secondary">
            {formatMessage('stats.occurrences')}
          </NumberCell>
          <NumberCell role="columnheader" variant="caption" color="secondary">
            {formatMessage('stats.dotCount')}
          </NumberCell>
        </View>
        {rows
          .filter((row) => row.letterCount > 0)
          .map((row) => (
            <LetterTableRow
              key={row.letter}
              {...row}
              name={formatMessage(`letter.${row.letter}`)}
              barFraction={row.letterCount / largestCount}
            />
          ))}
        <LetterTableRow
          name={formatMessage('stats.total')}
          letterCount={sumNumbers(occurrenceCounts)}
          dotCount={sumNumbers(rows.map(({ dotCount }) => dotCount))}
        />
      </View>
      {absentLetters.length > 0 && (
        <View className="mb-2 rounded-lg bg-well px-3 py-2">
          <Text variant="caption" color="secondary">
            {formatMessage('stats.absentLetters')}
          </Text>
          <Text language="ar">{absentLetters.join('  ')}</Text>
        </View>
      )}
    </SectionCard>
  );
}
