import { splitTokens } from '@mathani/quran';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import type { Language } from '@/i18n/types';
import { usePalette } from '@/theme/palette';
import { getVerseFontStyle } from '@/theme/typography';
import { Text } from './Text';
import { splitIntoRuns } from './textRuns';

/** `tint` colours the words and their background, and `color` only the words. */
export type HighlightKind = 'tint' | 'color';

interface VerseTextProps {
  text: string;
  language: Language;
  /** The size of Arabic text. English is set at the body size. */
  fontSize?: number;
  /** Later tokens are replaced by an ellipsis. A line limit would cut a word in half. */
  maxTokenCount?: number | undefined;
  /** Token indexes. */
  highlights?: readonly number[] | undefined;
  highlightKind?: HighlightKind | undefined;
  /** Replaces `highlights`. Adjacent tokens form one run when it returns the same object. */
  getTokenStyle?: (tokenIndex: number) => TextStyle | undefined;
}

export function VerseText({
  text,
  language,
  fontSize = 24,
  maxTokenCount = Infinity,
  highlights = [],
  highlightKind = 'tint',
  getTokenStyle,
}: VerseTextProps): ReactNode {
  const { accent, tint } = usePalette();
  const highlightStyle: TextStyle =
    highlightKind === 'tint' ? { color: accent, backgroundColor: tint } : { color: accent };
  const getHighlightStyle = (tokenIndex: number): TextStyle | undefined =>
    highlights.includes(tokenIndex) ? highlightStyle : undefined;
  const tokens = splitTokens(text);
  const shownText =
    tokens.length > maxTokenCount ? [...tokens.slice(0, maxTokenCount), '…'].join(' ') : text;
  const runs = splitIntoRuns(shownText, language, getTokenStyle ?? getHighlightStyle);

  return (
    <Text
      testID={`verse-text-${language}`}
      language={language}

      style={language === 'ar' && getVerseFontStyle(fontSize)}
    >
      {runs.map((run, index) =>
        run.style ? (
          <NativeText key={index} testID="highlight" style={run.style}>
            {run.text}
          </NativeText>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
