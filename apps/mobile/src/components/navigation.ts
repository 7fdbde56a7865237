import { formatVerseId, type DisplayMode, type VerseLocation } from '@mathani/quran';
import { router } from 'expo-router';

// Each of these routes exists in every tab's stack, so it opens in the current tab.

/** Without `displayMode`, the Reader starts in the default display mode. */
export function openReader({ surah, verse }: VerseLocation, displayMode?: DisplayMode): void {
  router.push({
    pathname: '/surah/[surah]',
    params: { surah, verse, ...(displayMode && { display: displayMode }) },
  });
}

export function openSimilarVerses(location: VerseLocation): void {
  router.push({ pathname: '/similar', params: { verse: formatVerseId(location) } });
}

export function openVerseStats(location: VerseLocation): void {
  router.push({ pathname: '/verse-stats', params: { verse: formatVerseId(location) } });
}

export function openTopic(topicId: string): void {
  router.push({ pathname: '/topic/[topicId]', params: { topicId } });
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
