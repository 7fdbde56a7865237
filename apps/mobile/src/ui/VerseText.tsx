import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { usePalette } from '@/theme/palette';
import { getVerseFontStyle } from '@/theme/typography';
import { Text } from './Text';
import { splitIntoRuns, type TextRunOptions } from './textRuns';

/** `tint` colours the words and their background, and `color` only the words. */
export type HighlightKind = 'tint' | 'color';

interface VerseTextProps extends TextRunOptions {
  text: string;
  /** The size of Arabic text. English is set at the body size. */
  fontSize?: number;
  highlightKind?: HighlightKind | undefined;
}

export function VerseText({
  text,
  fontSize = 24,
  highlightKind = 'tint',
  ...runOptions
}: VerseTextProps): ReactNode {
  const { language } = runOptions;
  const { accent, tint } = usePalette();
  const highlightStyle: TextStyle =
    highlightKind === 'tint' ? { color: accent, backgroundColor: tint } : { color: accent };

  return (
    <Text
      testID={`verse-text-${language}`}
      language={language}
      style={language === 'ar' && getVerseFontStyle(fontSize)}
    >
      {splitIntoRuns(text, runOptions).map((run, index) =>
        run.isHighlighted ? (
          <NativeText key={index} testID="highlight" style={highlightStyle}>
            {run.text}
          </NativeText>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
