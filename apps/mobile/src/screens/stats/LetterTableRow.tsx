import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text, type TextProps } from '@/ui/Text';

interface LetterTableRowProps {
  /** Absent in the row of totals. */
  letter?: string;
  name: string;
  letterCount: number;
  dotCount: number;
  /** The length of the row's bar, from 0 to 1. */
  barFraction?: number;
}

/** A cell of the count or dots column. It scales only as far as six digits fit on one line. */
export function NumberCell(props: TextProps): ReactNode {
  return (
    <Text
      role="cell"
      variant="label"
      align="end"
      maxFontSizeMultiplier={1.2}
      className="w-[72px]"
      {...props}
    />
  );
}

export const LetterTableRow = memo(function LetterTableRow({
  letter,
  name,
  letterCount,
  dotCount,
  barFraction,
}: LetterTableRowProps): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const weight = letter ? 'regular' : 'semibold';

  return (
    <View
      role="row"
      accessible
      aria-label={formatMessage('stats.letterRow', { name, letterCount, dotCount })}
      className="min-h-11 flex-row items-center border-t border-rule py-1"
    >
      <View role="rowheader" className="flex-1 flex-row items-center gap-2">
        {letter && (
          <Text variant="title" weight="regular" language="ar" align="center" className="min-w-7">
            {letter}
          </Text>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant={letter ? 'caption' : 'label'} color={letter ? 'secondary' : 'primary'}>
            {name}
          </Text>
          {barFraction !== undefined && (
            <View
              className="h-1 min-w-1 rounded-full bg-accent"
              style={{ width: `${barFraction * 100}%` }}
            />
          )}
        </View>
      </View>
      <NumberCell weight={weight}>{formatNumber(letterCount)}</NumberCell>
      <NumberCell weight={weight} color={dotCount > 0 ? 'primary' : 'secondary'}>
        {formatNumber(dotCount)}
      </NumberCell>
    </View>
  );
});
