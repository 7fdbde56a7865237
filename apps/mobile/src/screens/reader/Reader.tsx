import type { DisplayMode, VerseLocation } from '@mathani/quran';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookmarkSheet } from '@/components/bookmarks/BookmarkSheet';
import { VersePickerSheet } from '@/components/picker/VersePickerSheet';
import { PlayBar } from '@/components/playback/PlayBar';
import { useVerseActions } from '@/components/verseActions/useVerseActions';
import { VerseActionsSheet } from '@/components/verseActions/VerseActionsSheet';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Screen } from '@/ui/Screen';
import { useSheet } from '@/ui/useSheet';
import { KeepAwake } from './KeepAwake';
import { ReaderBar } from './ReaderBar';
import { SurahSwipe } from './SurahSwipe';
import { useReaderLocation } from './useReaderLocation';
import { useSavedPosition } from './useSavedPosition';
import { useSurahContinuation } from './useSurahContinuation';
import { VerseList } from './VerseList';
import type { VerseScroller } from './verseScroller';

interface ReaderProps {
  routeLocation: VerseLocation;
  initialDisplayMode: DisplayMode;
}

export function Reader({ routeLocation, initialDisplayMode }: ReaderProps): ReactNode {
  const { surah } = routeLocation;
  const { formatMessage } = useLocale();
  const stores = useStores();
  const { listKey, currentVerse, setCurrentVerse, openLocation } = useReaderLocation(routeLocation);
  const [displayMode, setDisplayMode] = useState(initialDisplayMode);
  const [isHeadingVisible, setIsHeadingVisible] = useState(routeLocation.verse === 1);
  const scrollerRef = useRef<VerseScroller>(null);
  const goToSheet = useSheet();
  const verseActions = useVerseActions();
  const currentLocation = { surah, verse: currentVerse };

  useSavedPosition(currentLocation, displayMode);

  useSurahContinuation(surah, (nextSurah) => openLocation({ surah: nextSurah, verse: 1 }));

  const goToLocation = (location: VerseLocation): void => {
    const playback = stores.playback.getState();
    if (location.surah !== surah && location.surah !== playback.surah) playback.stop();
    stores.position.getState().savePosition({ ...location, displayMode });
    openLocation(location);
  };
  const openSurah = (surahNumber: number): void => goToLocation({ surah: surahNumber, verse: 1 });

  const selectVerse = (verse: number): void => scrollerRef.current?.animateToVerse(verse);

  return (
    <Screen footer={<PlayBar location={currentLocation} onSelectVerse={selectVerse} />}>
      <KeepAwake />
      <ReaderBar
        surah={surah}
        isNameVisible={!isHeadingVisible}
        displayMode={displayMode}
        onDisplayModeChange={setDisplayMode}
        onGoToVerse={goToSheet.open}
      />
      <View className="flex-1 overflow-hidden">
        <SurahSwipe surah={surah} onOpenSurah={openSurah}>
          <VerseList
            key={listKey}
            ref={scrollerRef}
            initialLocation={routeLocation}
            currentVerse={currentVerse}
            displayMode={displayMode}
            onVerseChange={setCurrentVerse}
            onHeadingVisibilityChange={setIsHeadingVisible}
            onOpenSurah={openSurah}
            onOpenActions={verseActions.openActions}
            onOpenBookmark={verseActions.bookmarkSheet.openBookmark}
          />
        </SurahSwipe>
      </View>
      <VersePickerSheet
        control={goToSheet}
        title={formatMessage('goTo.title')}
        submitLabel={formatMessage('goTo.submit')}
        initialSurah={surah}
        onSelect={goToLocation}
      />
      <VerseActionsSheet actions={verseActions} displayMode={displayMode} />
      <BookmarkSheet control={verseActions.bookmarkSheet} />
    </Screen>
  );
}
