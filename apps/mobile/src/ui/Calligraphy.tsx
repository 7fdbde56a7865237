import type { ReactNode } from 'react';
import { getCalligraphyStyle } from '@/theme/typography';
import { Text, type TextProps } from './Text';

/** A name in the Quran font. */
export function Calligraphy({ fontSize, ...props }: TextProps & { fontSize: number }): ReactNode {
  // The font reserves its upper half for marks, so unmarked letters sit below the line's centre.
  const opticalOffset = { top: -0.22 * fontSize };
  return (
    <Text
      language="ar"
      maxFontSizeMultiplier={1.2}
      {...props}
      style={[getCalligraphyStyle(fontSize), opticalOffset]}
    />
  );
}
