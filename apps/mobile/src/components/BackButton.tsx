import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { IconButton } from '@/ui/IconButton';
import { goBack } from './navigation';

export function BackButton(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      isDirectional
      label={formatMessage('common.back')}
      onPress={goBack}
    />
  );
}
