import type { DisplayMode } from '@mathani/quran';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import { openSimilarVerses, openTopic, openVerseStats } from '../navigation';
import { useVerseSharing } from '../useVerseSharing';
import type { VerseActions } from './useVerseActions';
import { VerseTopics } from './VerseTopics';

interface VerseActionsSheetProps {
  actions: VerseActions;
  displayMode: DisplayMode;
}

export function VerseActionsSheet({ actions, displayMode }: VerseActionsSheetProps): ReactNode {
  const { location, actionsSheet, bookmarkSheet } = actions;
  const { formatMessage, formatVerseTitle } = useLocale();
  const { copyVerses, shareVerse } = useVerseSharing();
  const { playback } = useStores();
  if (!location) return null;
  const canPlay = playback.getState().canPlayFrom(location);

  // Safari allows a clipboard write or the start of audio only inside the press handler.
  const copyVerse = (): void => {
    copyVerses([location], displayMode);
    actionsSheet.close();
  };
  const playVerse = (): void => {
    playback.getState().playFrom(location);
    actionsSheet.close();
  };

  return (
    <Sheet control={actionsSheet} title={formatVerseTitle(location)}>
      <MenuRow icon={Copy} label={formatMessage('action.copy')} onPress={copyVerse} />
      <MenuRow
        icon={Share2}
        label={formatMessage('action.share')}
        onPress={() => actionsSheet.closeAndRun(() => shareVerse(location, displayMode))}
      />
      <MenuRow
        icon={Bookmark}
        label={formatMessage('action.bookmark')}
        onPress={() => actionsSheet.closeAndRun(() => bookmarkSheet.openBookmark(location))}
      />
      <MenuRow
        icon={Columns2}
        label={formatMessage('action.similar')}
        onPress={() => actionsSheet.closeAndRun(() => openSimilarVerses(location))}
      />
      <MenuRow
        icon={ChartColumn}
        label={formatMessage('action.stats')}
        onPress={() => actionsSheet.closeAndRun(() => openVerseStats(location))}
      />
      <MenuRow
        icon={Play}
        label={formatMessage('action.play')}
        detail={canPlay ? undefined : formatMessage('action.noTimings')}
        disabled={!canPlay}
        onPress={playVerse}
      />
      <VerseTopics
        location={location}
        onSelect={(topicId) => actionsSheet.closeAndRun(() => openTopic(topicId))}
      />
    </Sheet>
  );
}
