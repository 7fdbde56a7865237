import type { ReactNode } from 'react';
import { Text, type TextProps } from '../Text';

/** A number on a chart. It scales only as far as the gap between ticks allows. */
export function ChartLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="small"
      color="secondary"
      align="center"
      maxFontSizeMultiplier={1.15}
      {...props}
    />
  );
}
