import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { getVerseFontStyle } from '@/theme/typography';
import { Text } from '@/ui/Text';
import { DIFFERENCE_MARKS } from './differenceMarks';
import { DifferenceSymbol } from './DifferenceSymbol';
import type { MarkedWord } from './markedWords';

/** A view for each word, because Android draws nested text with one style of underline only. */
export function ComparedWord({
  text,
  kind,
  fontSize,
}: MarkedWord & { fontSize: number }): ReactNode {
  const palette = usePalette();
  return (
    <View testID={`word-${kind ?? 'same'}`}>
      <Text language="ar" className="px-1" style={getVerseFontStyle(fontSize)}>
        {text}
      </Text>
      {kind && (
        <View className="absolute inset-x-0.5 -bottom-3 items-center justify-center">
          <View
            className="absolute h-0.5 w-full rounded-full"
            style={{ backgroundColor: palette[DIFFERENCE_MARKS[kind].color] }}
          />
          <DifferenceSymbol kind={kind} />
        </View>
      )}
    </View>
  );
}
