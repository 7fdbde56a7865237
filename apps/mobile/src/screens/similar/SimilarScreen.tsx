import { formatVerseId } from '@mathani/quran';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvalidLink } from '@/components/InvalidLink';
import { readVerseParameter } from '@/components/routeParameters';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';
import { SimilarList } from './SimilarList';

export function SimilarScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const source = readVerseParameter(useLocalSearchParams().verse);
  if (!source) return <InvalidLink />;

  return (
    <Screen>
      <TopBar title={formatMessage('action.similar')} />
      <SimilarList key={formatVerseId(source)} source={source} />
    </Screen>
  );
}
