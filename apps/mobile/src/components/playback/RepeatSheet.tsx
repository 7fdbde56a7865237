import type { ReactNode } from 'react';
import { PLAYBACK_SPEEDS } from '@/audio/playbackState';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Selector } from '@/ui/Selector';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { SheetControl } from '@/ui/useSheet';
import { RepeatForm, type RepeatFormProps } from './RepeatForm';

interface RepeatSheetProps extends Omit<RepeatFormProps, 'onDone'> {
  control: SheetControl;
}

export function RepeatSheet({ control, ...formProps }: RepeatSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  const currentSpeed = useAppStore('playback', (state) => state.speed);
  const setSpeed = useAppStore('playback', (state) => state.setSpeed);
  const speedOptions = PLAYBACK_SPEEDS.map((speed) => ({
    value: speed,
    label: formatMessage('playback.speedValue', { speed }),
  }));

  return (
    <Sheet control={control} title={formatMessage('repeat.title')}>
      <Text variant="label" color="secondary">
        {formatMessage('playback.speed')}
      </Text>
      <Selector
        label={formatMessage('playback.speed')}
        options={speedOptions}
        value={currentSpeed}
        onChange={setSpeed}
      />
      <Text variant="label" color="secondary" className="pb-1 pt-4">
        {formatMessage('repeat.heading')}
      </Text>
      <RepeatForm key={control.openCount} {...formProps} onDone={control.close} />
    </Sheet>
  );
}
