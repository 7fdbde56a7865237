import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { getVerseFontStyle } from '@/theme/typography';
import { Text } from '@/ui/Text';
import { DIFFERENCE_MARKS } from './differenceMarks';
import { DifferenceSymbol } from './DifferenceSymbol';
import type { MarkedWord } from './markedWords';

interface ComparedWordProps extends MarkedWord {
  fontSize: number;
}

/** A view for each word, because Android draws nested text with one style of underline only. */
export function ComparedWord({ text, kind, startsRun, fontSize }: ComparedWordProps): ReactNode {
  const palette = usePalette();
  return (
    <View testID={`word-${kind ?? 'same'}`}>
      <Text language="ar" className="px-1" style={getVerseFontStyle(fontSize)}>
        {text}
      </Text>
      {kind && (
        <View className="absolute inset-x-0 -bottom-3.5 h-5 items-center justify-center">
          <View
            className="absolute h-0.5 w-full"
            style={{ backgroundColor: palette[DIFFERENCE_MARKS[kind].color] }}
          />
          {startsRun && <DifferenceSymbol kind={kind} />}
        </View>
      )}
    </View>
  );
}
