import { formatVerseId, type VerseLocation } from '@mathani/quran';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

interface ReaderCursor {
  /** Changes whenever the list must start again at the route's verse. */
  listKey: string;
  currentVerse: number;
  setCurrentVerse: (verse: number) => void;
  openLocation: (location: VerseLocation) => void;
}

interface ReaderNavigation {
  setParams: (parameters: { surah: string; verse: string }) => void;
}

/** Moves the Reader by updating its route in place, so the stack holds one Reader entry. */
export function useReaderLocation(routeLocation: VerseLocation): ReaderCursor {
  const navigation = useNavigation<ReaderNavigation>();
  const [reopenCount, setReopenCount] = useState(0);
  const [currentVerse, setCurrentVerse] = useState(routeLocation.verse);
  const routeVerseId = formatVerseId(routeLocation);

  const listKey = `${routeVerseId} ${reopenCount}`;
  const [renderedListKey, setRenderedListKey] = useState(listKey);
  if (listKey !== renderedListKey) {
    setRenderedListKey(listKey);
    setCurrentVerse(routeLocation.verse);
  }

  const openLocation = (location: VerseLocation): void => {
    if (formatVerseId(location) === routeVerseId) setReopenCount(reopenCount + 1);
    else navigation.setParams({ surah: String(location.surah), verse: String(location.verse) });
  };

  return { listKey, currentVerse, setCurrentVerse, openLocation };
}
