interface ScrollContext {
  isRtl: boolean;
  isWeb: boolean;
  /** The content's width less the viewport's. */
  maxOffset: number;
}

/**
 * Converts a horizontal ScrollView's x to a distance from the start edge, and that distance back to
 * x. In an RTL layout, iOS and Android count x down from `maxOffset`, and the browser down from 0.
 */
export function convertScrollOffset(
  offset: number,
  { isRtl, isWeb, maxOffset }: ScrollContext,
): number {
  if (!isRtl) return offset;
  return (isWeb ? 0 : maxOffset) - offset;
}
