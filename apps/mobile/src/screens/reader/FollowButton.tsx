import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';

export function FollowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Chip
      tone="solid"
      icon={AudioLines}
      label={formatMessage('reader.follow')}
      onPress={onPress}
      className="absolute bottom-2 self-center"
    />
  );
}
