import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { goBack } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon={TriangleAlert}
          title={formatMessage('crash.title')}
          hint={formatMessage('crash.hint')}
        >
          <Button label={formatMessage('common.retry')} onPress={retry} />
          <Button tone="tinted" label={formatMessage('common.back')} onPress={goBack} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
