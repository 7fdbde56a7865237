import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';
import { TabHeading } from '@/ui/TabHeading';

export function StatsTab(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Screen>
      <TabHeading title={formatMessage('tab.stats')} />
    </Screen>
  );
}
