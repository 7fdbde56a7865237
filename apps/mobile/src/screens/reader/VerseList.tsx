import { LegendList } from '@legendapp/list/react-native';
import { getSurah } from '@mathani/content';
import { listNumbersUpTo, type DisplayMode, type VerseLocation } from '@mathani/quran';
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
import { FollowButton } from './FollowButton';
import { NextSurahCard } from './NextSurahCard';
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

/** The least height that the top bar, the play bar and the tab bar take from the window. */
const MIN_BARS_HEIGHT_PX = 160;
/** Half the height of the shortest card, by which the first and last verse overlap the centre. */
const CENTER_OVERLAP_PX = 40;
/** The distance from the surah's name, in the interface's language, to the heading's bottom. */
const HEADING_NAME_INSET_PX = { ar: 180, en: 120 };
const ESTIMATED_ROW_HEIGHT = 320;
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
  const animatedScroll = useAnimatedScroll();
  const [scroller] = useState(() =>
    createVerseScroller({ initialVerse, animatedScroll, onVerseChange }),
  );
  const { recitedVerse, isVerseUnknown, isSuspended, controller } = useRecitationFollow(
    initialLocation,
    scroller,
  );
  const highlightedVerse = isVerseUnknown ? null : (recitedVerse ?? currentVerse);
  const verseNumbers = useMemo(() => listNumbersUpTo(getSurah(surah).verseCount), [surah]);
  // The header and footer leave room for the first and last verse to reach the centre.
  const edgeStyle = { minHeight: (height - MIN_BARS_HEIGHT_PX) / 2 - CENTER_OVERLAP_PX };

  useImperativeHandle(ref, () => scroller, [scroller]);

  useLayoutEffect(() => {
    scroller.centerVerse();
  }, [scroller, displayMode, fontSize, fontScale, width, height]);

  const reportHeadingVisibility = (offset: number): void =>
    onHeadingVisibilityChange(
      offset < scroller.getHeaderHeight() - HEADING_NAME_INSET_PX[language],
    );

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const offset = nativeEvent.contentOffset.y;
    scroller.handleScroll(offset);
    controller.handleScroll();
    reportHeadingVisibility(offset);
  };

  const handleReady = (): void => {
    scroller.handleReady();
    reportHeadingVisibility(scroller.listRef.current?.getState().scroll ?? 0);
  };

  const handleUserScroll = (): void => {
    scroller.releaseAnchor();
    controller.handleUserScroll();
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
        data={verseNumbers}
        extraData={`${highlightedVerse} ${recitedVerse} ${displayMode} ${fontSize}`}
        keyExtractor={String}
        renderItem={({ item: verse }) => (
          <VerseCard
            {...cardActions}
            surah={surah}
            verse={verse}
            displayMode={displayMode}
            fontSize={fontSize}
            isHighlighted={verse === highlightedVerse}
            isRecited={verse === recitedVerse}
            scroller={scroller}
          />
        )}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        initialScrollIndex={getScrollTarget(initialVerse)}
        onReady={handleReady}
        onScroll={handleScroll}
        onUserScroll={handleUserScroll}
        onScrollBeginDrag={() => controller.setContact('drag', true)}
        onScrollEndDrag={() => controller.setContact('drag', false)}
        onMetricsChange={({ headerSize }) => scroller.handleHeaderResize(headerSize)}
        onItemSizeChanged={({ index }) => scroller.handleRowResize(index)}
        ListHeaderComponent={
          <View className="justify-end" style={edgeStyle}>
            <SurahHeading
              surah={surah}
              displayMode={displayMode}
              fontSize={fontSize}
              onOpenSurah={onOpenSurah}
            />
          </View>
        }
        ListFooterComponent={
          <View style={edgeStyle}>
            <NextSurahCard surah={surah} onOpenSurah={onOpenSurah} />
          </View>
        }
      />
      {recitedVerse !== null && isSuspended && (
        <FollowButton onPress={controller.resumeFollowing} />
      )}
    </View>
  );
}
