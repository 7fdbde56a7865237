import { getVerseText } from '@mathani/content';
import { diffVerses } from '@mathani/quran/similarity';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { InvalidLink } from '@/components/InvalidLink';
import { readVerseParameter } from '@/components/routeParameters';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Screen } from '@/ui/Screen';
import { ComparedVerseCard } from './ComparedVerseCard';
import { DifferenceLegend } from './DifferenceLegend';
import { NextVerseOpening } from './NextVerseOpening';
import { PairedSection } from './PairedSection';
import { VerseTranslation } from './VerseTranslation';

export function CompareScreen(): ReactNode {
  const { formatMessage, formatVerseTitle } = useLocale();
  const hasTranslation = useAppStore('settings', ({ defaultDisplay }) => defaultDisplay !== 'ar');
  const parameters = useLocalSearchParams();
  const source = readVerseParameter(parameters.verse);
  const other = readVerseParameter(parameters.other);
  if (!source || !other) return <InvalidLink />;

  const diff = diffVerses(getVerseText(source, 'ar'), getVerseText(other, 'ar'));
  const otherTitle = formatVerseTitle(other);

  return (
    <Screen>
      <TopBar title={formatMessage('compare.title')} />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-4">
        <DifferenceLegend diff={diff} otherTitle={otherTitle} />
        <ComparedVerseCard location={source} differences={diff.source} otherTitle={otherTitle} />
        <ComparedVerseCard location={other} differences={diff.other} otherTitle={otherTitle} />
        <PairedSection
          title={formatMessage('compare.next')}
          first={<NextVerseOpening location={source} comparedLocation={other} />}
          second={<NextVerseOpening location={other} comparedLocation={source} />}
        />
        {hasTranslation && (
          <PairedSection
            title={formatMessage('compare.translation')}
            first={<VerseTranslation location={source} />}
            second={<VerseTranslation location={other} />}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
