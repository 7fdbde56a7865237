import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';
import { TabHeading } from '@/ui/TabHeading';
import { CountingRules } from './CountingRules';
import { StatsReport } from './StatsReport';

export function StatsTab(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Screen>
      <TabHeading title={formatMessage('tab.stats')}>
        <CountingRules />
      </TabHeading>
      <StatsReport initialLevel="quran" initialLocation={{ surah: 1, verse: 1 }} />
    </Screen>
  );
}
