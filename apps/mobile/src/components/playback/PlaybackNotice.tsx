import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { usePlaybackSummary } from './usePlaybackSummary';

/** Says why the current surah does not play, or plays without following. */
export function PlaybackNotice(): ReactNode {
  const { formatMessage } = useLocale();
  const { status, hasTimings, errorMessage } = usePlaybackSummary();
  const stop = useAppStore('playback', (state) => state.stop);
  const isError = status === 'error';
  if (!isError && hasTimings) return null;
  const color = isError ? 'error' : 'secondary';

  return (
    <View className="flex-row items-center gap-2 border-b border-rule pe-2 ps-gutter">
      <Icon icon={isError ? CircleAlert : Info} size={18} color={color} />
      <Text role="alert" aria-live="polite" variant="caption" color={color} className="flex-1 py-2">
        {isError ? errorMessage : formatMessage('playback.noTimings')}
      </Text>
      {isError && (
        <IconButton
          icon={X}
          size={18}
          color="secondary"
          label={formatMessage('playback.dismiss')}
          onPress={stop}
        />
      )}
    </View>
  );
}
