import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** A banner for a failed read or write, or for stored data that this version cannot show. */
export function SavedDataNotice(): ReactNode {
  const { formatMessage } = useLocale();
  const { load, acknowledgeProblem } = useStores().savedData.getState();
  const problem = useAppStore('savedData', (state) => state.problem);
  const message = problem && formatMessage(`savedData.${problem}`);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  const canRetry = problem === 'readFailure' || problem === 'writeFailure';
  return (
    <View className="border-t border-error bg-card">
      <View className="w-full max-w-column flex-row flex-wrap items-center justify-end gap-x-3 self-center px-gutter py-1">
        <View role="alert" className="grow basis-56 flex-row items-center gap-3 py-1.5">
          <Icon icon={TriangleAlert} color="error" />
          <Text variant="caption" className="flex-1">
            {message}
          </Text>
        </View>
        {canRetry ? (
          <Chip tone="solid" label={formatMessage('common.retry')} onPress={load} />
        ) : (
          <Chip label={formatMessage('savedData.acknowledge')} onPress={acknowledgeProblem} />
        )}
      </View>
    </View>
  );
}
