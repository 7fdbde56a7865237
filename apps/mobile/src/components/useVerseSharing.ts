import { getVerse } from '@mathani/content';
import {
  COPY_ALL_LIMIT,
  formatCitation,
  type DisplayMode,
  type VerseLocation,
} from '@mathani/quran';
import { useLocale } from '@/i18n/useLocale';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/useAppStore';

interface VerseSharing {
  /** Copies up to `COPY_ALL_LIMIT` verses. `total` is the true count when `locations` is capped. */
  copyVerses: (
    locations: readonly VerseLocation[],
    displayMode: DisplayMode,
    total?: number,
  ) => void;
  shareVerse: (location: VerseLocation, displayMode: DisplayMode) => void;
}

/** Copy and share in the citation format. Both report their result in a toast. */
export function useVerseSharing(): VerseSharing {
  const { formatMessage, getSurahName } = useLocale();
  const { sharing } = useServices();
  const { showToast } = useStores().toast.getState();

  const formatVerse = (location: VerseLocation, displayMode: DisplayMode): string =>
    formatCitation(getVerse(location), getSurahName(location.surah), displayMode);

  const copyText = (text: string, successMessage: string): void => {
    sharing.copyText(text).then(
      () => showToast(successMessage),
      () => showToast(formatMessage('copy.failed')),
    );
  };

  return {
    copyVerses: (locations, displayMode, total = locations.length) => {
      const citations = locations
        .slice(0, COPY_ALL_LIMIT)
        .map((location) => formatVerse(location, displayMode));
      const count = citations.length;
      const messageKey = count < total ? 'copy.truncated' : 'copy.done';
      copyText(citations.join('\n\n'), formatMessage(messageKey, { count, total }));
    },
    shareVerse: (location, displayMode) => {
      const citation = formatVerse(location, displayMode);
      sharing
        .shareText(citation)
        .catch(() => copyText(citation, formatMessage('share.copiedInstead')));
    },
  };
}
