import { getVerseText } from '@mathani/content';
import type { DisplayMode, VerseLocation } from '@mathani/quran';
import type { ReactNode } from 'react';
import { VerseText, type HighlightKind } from '@/ui/VerseText';

export interface VerseBodyProps {
  location: VerseLocation;
  displayMode: DisplayMode;
  fontSize: number;
  maxTokenCount?: number | undefined;
  /** Token indexes in each text. */
  highlights?: { ar?: readonly number[]; en?: readonly number[] } | undefined;
  highlightKind?: HighlightKind | undefined;
}

const SHOWN_LANGUAGES = { ar: ['ar'], en: ['en'], both: ['ar', 'en'] } as const;

/** A verse's text in one language or both. */
export function VerseBody({
  location,
  displayMode,
  highlights,
  ...textProps
}: VerseBodyProps): ReactNode {
  return SHOWN_LANGUAGES[displayMode].map((language) => (
    <VerseText
      key={language}
      language={language}
      text={getVerseText(location, language)}
      highlights={highlights?.[language]}
      {...textProps}
    />
  ));
}
