import { clampNumber } from '@mathani/quran';
import { useRef, useState, type RefObject } from 'react';
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { getVisibleRange, type ColumnLayout, type ColumnRange } from './barGeometry';
import { convertScrollOffset } from './scrollOffset';

interface ColumnScroll extends ColumnRange {
  /** Makes `index`, clamped to the scrollable range, the first visible column. */
  scrollToIndex: (index: number) => void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Tracks and sets the visible columns of a horizontal ScrollView, in either direction. */
export function useColumnScroll(layout: ColumnLayout, initialStartIndex: number): ColumnScroll {
  const { columnWidth, pageSize, maxStartIndex } = layout;
  const { isRtl } = useLocale();
  const ref = useRef<ScrollView>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialStartIndex);
  const [extraColumnCount, setExtraColumnCount] = useState(0);
  // A wider viewport lowers `maxStartIndex` before any scroll event arrives.
  const startIndex = Math.min(scrolledIndex, maxStartIndex);
  const context = { isRtl, isWeb: Platform.OS === 'web', maxOffset: maxStartIndex * columnWidth };

  const updateRange = (scrollDistance: number): void => {
    const range = getVisibleRange(scrollDistance, layout);
    setScrolledIndex(range.startIndex);
    setExtraColumnCount(range.endIndex - range.startIndex - pageSize);
  };

  const scrollToIndex = (index: number): void => {
    const scrollDistance = clampNumber(index, 0, maxStartIndex) * columnWidth;
    updateRange(scrollDistance);
    ref.current?.scrollTo({ x: convertScrollOffset(scrollDistance, context), animated: false });
  };

  return {
    startIndex,
    endIndex: startIndex + pageSize + extraColumnCount,
    scrollToIndex,
    scrollViewProps: {
      ref,
      snapToInterval: columnWidth,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        updateRange(convertScrollOffset(nativeEvent.contentOffset.x, context));
      },
      onContentSizeChange: () => scrollToIndex(startIndex),
    },
  };
}
