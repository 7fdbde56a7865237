import { formatVerseId } from '@mathani/quran';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InvalidLink } from '@/components/InvalidLink';
import { readVerseParameter } from '@/components/routeParameters';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';
import { CountingRules } from './CountingRules';
import { StatsReport } from './StatsReport';

export function VerseStatsScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const location = readVerseParameter(useLocalSearchParams().verse);
  if (!location) return <InvalidLink />;

  return (
    <Screen>
      <TopBar title={formatMessage('tab.stats')}>
        <View className="pe-3">
          <CountingRules />
        </View>
      </TopBar>
      <StatsReport key={formatVerseId(location)} initialLevel="verse" initialLocation={location} />
    </Screen>
  );
}
