import { getVerse } from '@mathani/content';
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

/** A verse's text in one language or both. */
export function VerseBody({
  location,
  displayMode,
  highlights,
  ...textProps
}: VerseBodyProps): ReactNode {
  const { textAr, textEn } = getVerse(location);
  return (
    <>
      {displayMode !== 'en' && (
        <VerseText
          language="ar"
          text={textAr}

          highlights={highlights?.ar}
          {...textProps}
        />
      )}
      {displayMode !== 'ar' && (
        <VerseText language="en" text={textEn} highlights={highlights?.en} {...textProps} />
      )}
    </>
  );
}
