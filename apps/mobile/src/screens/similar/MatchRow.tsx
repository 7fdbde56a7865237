import type { SharedPassage, SimilarVerse } from '@mathani/content/similar';
import { formatVerseId, type DisplayMode, type VerseLocation } from '@mathani/quran';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VerseRow } from '@/components/VerseRow';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { RowAction } from './RowAction';

interface MatchRowProps {
  source: VerseLocation;
  match: SimilarVerse | SharedPassage;
  displayMode: DisplayMode;
}

function openComparison(source: VerseLocation, other: VerseLocation): void {
  router.push({
    pathname: '/compare',
    params: { verse: formatVerseId(source), other: formatVerseId(other) },
  });
}

/** A stored pair with its percentage, or a shared passage with its length in words. */
export function MatchRow({ source, match, displayMode }: MatchRowProps): ReactNode {
  const { location, sharedTokenIndexes } = match;
  const { formatMessage, formatVerseTitle } = useLocale();
  const isPair = 'score' in match;
  const badge = isPair
    ? formatMessage('similar.percentage', { percentage: Math.round(match.score * 100) })
    : formatMessage('count.words', { count: sharedTokenIndexes.length });

  return (
    <VerseRow
      location={location}
      displayMode={displayMode}
      highlights={{ ar: sharedTokenIndexes }}
      // A pair shares most of its words, so a tint would cover the whole verse.
      highlightKind={isPair ? 'color' : 'tint'}
      accessory={
        <View className="rounded-full bg-tint px-2.5 py-1">
          <Text testID="match-badge" variant="label" color="accent">
            {badge}
          </Text>
        </View>
      }
      footer={
        <RowAction
          icon={Columns2}
          label={formatMessage('compare.title')}
          aria-label={formatMessage('compare.with', { title: formatVerseTitle(location) })}
          onPress={() => openComparison(source, location)}
        />
      }
    />
  );
}
