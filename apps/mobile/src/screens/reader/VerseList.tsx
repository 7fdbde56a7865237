import { LegendList } from '@legendapp/list/react-native';
import type { DisplayMode, VerseLocation } from '@mathani/quran';
import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewStyle,
} from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { EdgeRow } from './EdgeRow';
import { FollowButton } from './FollowButton';
import { NextSurahCard } from './NextSurahCard';
import { getRowKind, listRows, type Row } from './rows';
import { SurahHeading } from './SurahHeading';
import { useAnimatedScroll } from './useAnimatedScroll';
import { useRecitationFollow } from './useRecitationFollow';
import { VerseCard, type VerseCardActions } from './VerseCard';
import {
  createVerseScroller,
  getScrollTarget,
  ROW_GAP_PX,
  type VerseScroller,
} from './verseScroller';

interface VerseListProps extends VerseCardActions {
  ref: Ref<VerseScroller>;
  /** Read on mount only, as is `onVerseChange`: the parent remounts the list for a new location. */
  initialLocation: VerseLocation;
  currentVerse: number;
  displayMode: DisplayMode;
  onVerseChange: (verse: number) => void;
  onHeadingVisibilityChange: (isVisible: boolean) => void;
  onOpenSurah: (surah: number) => void;
}

/** The distance from the surah's name, in the interface's language, to the first card. */
const HEADING_NAME_INSET_PX = { ar: 180, en: 120 };
const ESTIMATED_ROW_HEIGHT = 320;
const DRAW_DISTANCE_PX = 250;
/** At 50 or less, the list would not notice the larger distance until the user scrolls. */
const INITIAL_DRAW_DISTANCE_PX = 51;
const CONTENT_STYLE = { gap: ROW_GAP_PX };
// Without this, a touch browser takes horizontal pans before the surah swipe sees them.
const LIST_STYLE = Platform.select({
  web: { flex: 1, touchAction: 'pan-y' } as ViewStyle,
  default: { flex: 1 },
});

export function VerseList({
  ref,
  initialLocation,
  currentVerse,
  displayMode,
  onVerseChange,
  onHeadingVisibilityChange,
  onOpenSurah,
  ...cardActions
}: VerseListProps): ReactNode {
  const { surah, verse: initialVerse } = initialLocation;
  const { language } = useLocale();
  const fontSize = useAppStore('settings', (state) => state.fontSize);
  const { width, height, fontScale } = useWindowDimensions();
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE_PX);
  const animatedScroll = useAnimatedScroll();
  const [scroller] = useState(() =>
    createVerseScroller({ initialVerse, animatedScroll, onVerseChange }),
  );
  const { recitedVerse, isVerseUnknown, isSuspended, controller } = useRecitationFollow(
    initialLocation,
    scroller,
  );
  const highlightedVerse = isVerseUnknown ? null : (recitedVerse ?? currentVerse);
  const rows = useMemo(() => listRows(surah), [surah]);

  useImperativeHandle(ref, () => scroller, [scroller]);

  useLayoutEffect(() => {
    scroller.centerVerse();
  }, [scroller, displayMode, fontSize, fontScale, width, height]);

  const reportHeadingVisibility = (offset: number): void =>
    onHeadingVisibilityChange(
      offset < scroller.getFirstVerseTop() - HEADING_NAME_INSET_PX[language],
    );

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const offset = nativeEvent.contentOffset.y;
    scroller.handleScroll(offset);
    controller.handleScroll();
    reportHeadingVisibility(offset);
  };

  const handleReady = (): void => {
    scroller.handleReady();
    setDrawDistance(DRAW_DISTANCE_PX);
    reportHeadingVisibility(scroller.listRef.current?.getState().scroll ?? 0);
  };

  const handleUserScroll = (): void => {
    scroller.releaseAnchor();
    controller.handleUserScroll();
  };

  const renderRow = ({ item: row }: { item: Row }): ReactNode => {
    if (row === 'heading') {
      return (
        <EdgeRow className="justify-end">
          <SurahHeading
            surah={surah}
            displayMode={displayMode}
            fontSize={fontSize}
            onOpenSurah={onOpenSurah}
          />
        </EdgeRow>
      );
    }
    if (row === 'nextSurah') {
      return (
        <EdgeRow>
          <NextSurahCard surah={surah} onOpenSurah={onOpenSurah} />
        </EdgeRow>
      );
    }
    return (
      <VerseCard
        {...cardActions}
        surah={surah}
        verse={row}
        displayMode={displayMode}
        fontSize={fontSize}
        isHighlighted={row === highlightedVerse}
        isRecited={row === recitedVerse}
        scroller={scroller}
      />
    );
  };

  return (
    <View
      ref={scroller.viewportRef}
      testID="verse-list"
      className="flex-1"
      onLayout={scroller.handleViewportResize}
      onTouchStart={() => controller.setContact('touch', true)}
      onTouchEnd={() => controller.setContact('touch', false)}
      onTouchCancel={() => controller.setContact('touch', false)}
    >
      <LegendList
        ref={scroller.listRef}
        refScrollView={animatedScroll.scrollViewRef}
        style={LIST_STYLE}
        contentContainerStyle={CONTENT_STYLE}
        data={rows}
        extraData={`${highlightedVerse} ${recitedVerse} ${displayMode} ${fontSize}`}
        keyExtractor={String}
        renderItem={renderRow}
        getItemType={getRowKind}
        recycleItems={false}
        drawDistance={drawDistance}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        initialScrollIndex={getScrollTarget(initialVerse)}
        onReady={handleReady}
        onScroll={handleScroll}
        onUserScroll={handleUserScroll}
        onScrollBeginDrag={() => controller.setContact('drag', true)}
        onScrollEndDrag={() => controller.setContact('drag', false)}
        onItemSizeChanged={({ index }) => scroller.handleRowResize(index)}
      />
      {recitedVerse !== null && isSuspended && (
        <FollowButton onPress={controller.resumeFollowing} />
      )}
    </View>
  );
}
