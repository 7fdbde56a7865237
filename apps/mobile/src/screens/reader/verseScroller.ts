import type { LegendListRef } from '@legendapp/list/react-native';
import { clampNumber } from '@mathani/quran';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { findRowAtOffset, getCenteringOffset, type Extent } from './scrollGeometry';
import type { AnimatedScroll } from './useAnimatedScroll';

/** Keeps a verse at the centre of the list, and reports the verse that scrolling brings there. */
export interface VerseScroller {
  listRef: RefObject<LegendListRef | null>;
  viewportRef: RefObject<View | null>;
  /** The mounted rows, by verse number. */
  rowViews: Map<number, View | null>;
  /** Within each row, the extent of the text that the recitation moves through. */
  textExtents: Map<number, Extent>;
  /** Centres `verse`, by default the current one, without animation. */
  centerVerse: (verse?: number) => void;
  /** Animates to `verse`, or to the point `progress` (0 to 1) of a verse taller than the list. */
  animateToVerse: (verse: number, progress?: number) => void;
  /** Stops any programmatic scrolling, because the user has taken over. */
  releaseAnchor: () => void;
  getFirstVerseTop: () => number;
  handleReady: () => void;
  handleScroll: (offset: number) => void;
  handleViewportResize: () => void;
  handleRowResize: (rowIndex: number) => void;
}

interface VerseScrollerOptions {
  initialVerse: number;
  animatedScroll: AnimatedScroll;
  onVerseChange: (verse: number) => void;
}

export const ROW_GAP_PX = 12;
const TOLERANCE_PX = 1;
/** Rows further away than this many viewports have estimated positions, so an animation misses. */
const MAX_ANIMATED_VIEWPORTS = 2;

function measureView(view: View): Promise<Extent> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height })),
  );
}

export function createVerseScroller({
  initialVerse,
  animatedScroll,
  onVerseChange,
}: VerseScrollerOptions): VerseScroller {
  const listRef: VerseScroller['listRef'] = { current: null };
  const viewportRef: VerseScroller['viewportRef'] = { current: null };
  const rowViews: VerseScroller['rowViews'] = new Map();
  const textExtents: VerseScroller['textExtents'] = new Map();

  let currentVerse = initialVerse;
  let isReady = false;
  /** While true, a layout change centres the current verse again. */
  let isAnchored = true;
  /** The programmatic scroll in progress. Its scroll events must not change the current verse. */
  let activeScroll: Promise<void> | null = null;

  function setCurrentVerse(verse: number): void {
    if (verse === currentVerse) return;
    currentVerse = verse;
    onVerseChange(verse);
  }

  /** Resolves to false when another scroll or the user has superseded `scroll`. */
  async function trackScroll(scroll: Promise<void>): Promise<boolean> {
    activeScroll = scroll;
    await scroll;
    if (activeScroll !== scroll) return false;
    activeScroll = null;
    return true;
  }

  /** The list computes offsets from cached sizes, so the result is checked by measuring the row. */
  async function correctOffset(): Promise<void> {
    const rowView = rowViews.get(currentVerse);
    if (!rowView || !viewportRef.current) return;
    const [row, viewport] = await Promise.all([
      measureView(rowView),
      measureView(viewportRef.current),
    ]);
    const error = getCenteringOffset(row, viewport.height) - viewport.top;
    const list = listRef.current;
    if (!list || !isAnchored || activeScroll || Math.abs(error) <= TOLERANCE_PX) return;
    await trackScroll(
      list.scrollToOffset({ offset: list.getState().scroll + error, animated: false }),
    );
  }

  async function centerVerse(verse = currentVerse): Promise<void> {
    setCurrentVerse(verse);
    isAnchored = true;
    if (!listRef.current || !isReady) return;
    animatedScroll.cancelScroll();
    const scroll = listRef.current.scrollToIndex({ ...getScrollTarget(verse), animated: false });
    if (await trackScroll(scroll)) await correctOffset();
  }

  function restoreAnchor(): void {
    if (isAnchored) void centerVerse();
  }

  async function animateToVerse(verse: number, progress = 0): Promise<void> {
    const state = isReady ? listRef.current?.getState() : undefined;
    const heightWithGap = state?.sizeAtIndex(verse);
    if (!state || !heightWithGap) return centerVerse(verse);

    const height = heightWithGap - ROW_GAP_PX;
    const row = { top: state.positionAtIndex(verse), height };
    const text = textExtents.get(verse) ?? { top: 0, height };
    const offset = getCenteringOffset(row, state.scrollLength, text.top + progress * text.height);
    const distance = Math.abs(offset - state.scroll);
    const isAdjacent = Math.abs(verse - currentVerse) <= 1;
    if (!isAdjacent && distance > MAX_ANIMATED_VIEWPORTS * state.scrollLength)
      return centerVerse(verse);

    setCurrentVerse(verse);
    if (distance <= TOLERANCE_PX) return;
    isAnchored = false;
    const isComplete = await trackScroll(animatedScroll.animateScroll(state.scroll, offset));
    if (isComplete && height <= state.scrollLength) await centerVerse(verse);
  }

  return {
    listRef,
    viewportRef,
    rowViews,
    textExtents,
    centerVerse,
    animateToVerse(verse, progress) {
      const isAlreadyMoving = verse === currentVerse && activeScroll !== null;
      if (!isAlreadyMoving) void animateToVerse(verse, progress);
    },
    releaseAnchor() {
      isAnchored = false;
      activeScroll = null;
      animatedScroll.cancelScroll();
    },
    getFirstVerseTop: () => listRef.current?.getState().positionAtIndex(1) ?? 0,
    handleReady() {
      isReady = true;
      restoreAnchor();
    },
    handleScroll(offset) {
      if (!listRef.current || !isReady || activeScroll) return;
      const { data, scrollLength, positionAtIndex } = listRef.current.getState();
      const rowIndex = findRowAtOffset(offset + scrollLength / 2, data.length, positionAtIndex);
      const verse = clampNumber(rowIndex, 1, data.length - 2);
      if (verse !== currentVerse) isAnchored = false;
      setCurrentVerse(verse);
    },
    handleViewportResize: restoreAnchor,
    handleRowResize(rowIndex) {
      // The list itself compensates for a row above the viewport, and a scroll would race with that.
      const firstVisibleIndex = listRef.current?.getState().start ?? 0;
      if (rowIndex >= Math.min(firstVisibleIndex, currentVerse) && rowIndex <= currentVerse)
        restoreAnchor();
    },
  };
}

export function getScrollTarget(verse: number): {
  index: number;
  viewPosition: number;
  viewPositionFallback: 'start';
} {
  return { index: verse, viewPosition: 0.5, viewPositionFallback: 'start' };
}
