import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

function openReadTab(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** The whole screen for a link to something that does not exist. */
export function InvalidLink({ reason }: { reason?: string }): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon={Unlink}
          title={formatMessage('notFound.title')}
          hint={reason ?? formatMessage('notFound.hint')}
        >
          <Button label={formatMessage('notFound.action')} onPress={openReadTab} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
