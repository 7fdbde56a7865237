import { LegendList } from '@legendapp/list/react-native';
import type { VerseLocation } from '@mathani/quran';
import { SIMILARITY_SCOPES, type SimilarityScope } from '@mathani/quran/similarity';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDelayedValue } from '@/components/useDelayedValue';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Selector } from '@/ui/Selector';
import { buildPairItems, buildPassageItems, getItemKey, type ListItem } from './listItems';
import { MatchRow } from './MatchRow';
import { NoPairsNotice } from './NoPairsNotice';
import { PassagesHeading } from './PassagesHeading';
import { SourceVerse } from './SourceVerse';
import { WeakMatchesToggle } from './WeakMatchesToggle';

const ESTIMATED_ROW_HEIGHT = 240;
const ESTIMATED_HEADER_HEIGHT = 320;

export function SimilarList({ source }: { source: VerseLocation }): ReactNode {
  const { formatMessage } = useLocale();
  // The shared words are Arabic, so the Arabic text is shown in every display mode.
  const displayMode = useAppStore('settings', ({ defaultDisplay }) =>
    defaultDisplay === 'ar' ? 'ar' : 'both',
  );
  const [scope, setScope] = useState<SimilarityScope>('wholeQuran');
  const [isExpanded, setIsExpanded] = useState(false);
  // The passage table is the larger one, so it loads after the pairs have painted.
  const hasPainted = useDelayedValue(true, false);
  const pairItems = useMemo(() => buildPairItems(source, scope), [source, scope]);
  const items = useMemo(
    () =>
      hasPainted ? [...pairItems, ...buildPassageItems(source, scope, isExpanded)] : pairItems,
    [pairItems, source, scope, isExpanded, hasPainted],
  );

  const changeScope = (nextScope: SimilarityScope): void => {
    setScope(nextScope);
    setIsExpanded(false);
  };

  const renderContent = (item: ListItem): ReactNode => {
    switch (item.kind) {
      case 'match':
        return <MatchRow source={source} match={item.match} displayMode={displayMode} />;
      case 'noPairs':
        return <NoPairsNotice source={source} />;
      case 'passagesHeading':
        return <PassagesHeading {...item} />;
      case 'weakToggle':
        return <WeakMatchesToggle {...item} onChange={setIsExpanded} />;
    }
  };

  return (
    <LegendList
      data={items}
      extraData={displayMode}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <View className="px-gutter pb-3">{renderContent(item)}</View>}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
      recycleItems={false}
      ListHeaderComponent={
        <View className="gap-2 px-gutter pb-2">
          <SourceVerse location={source} displayMode={displayMode} />
          <Selector
            label={formatMessage('similar.scope')}
            value={scope}
            onChange={changeScope}
            options={SIMILARITY_SCOPES.map((value) => ({
              value,
              label: formatMessage(`similar.${value}`),
            }))}
          />
        </View>
      }
    />
  );
}
