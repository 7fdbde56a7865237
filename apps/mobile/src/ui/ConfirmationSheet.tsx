import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetControl } from './useSheet';

interface ConfirmationSheetProps {
  control: SheetControl;
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'solid' | 'destructive';
  /** Runs once the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  control,
  title,
  message,
  confirmLabel,
  tone = 'destructive',
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Sheet control={control} title={title}>
      <Text color="secondary">{message}</Text>
      <View className="mt-5 flex-row flex-wrap gap-3">
        <Button
          tone="neutral"
          label={formatMessage('common.cancel')}
          onPress={control.close}
          className="grow"
        />
        <Button
          tone={tone}
          label={confirmLabel}
          onPress={() => control.closeAndRun(onConfirm)}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
