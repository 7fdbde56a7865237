import RepeatGlyph from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { SwitchRow } from '@/ui/SwitchRow';
import { useSheet } from '@/ui/useSheet';
import type { RepeatFormProps } from './RepeatForm';
import { RepeatSheet } from './RepeatSheet';

export function PlayBarOptions({ location, repeat }: Omit<RepeatFormProps, 'onDone'>): ReactNode {
  const { formatMessage } = useLocale();
  const speed = useAppStore('playback', (state) => state.speed);
  const continueNextSurah = useAppStore('settings', (state) => state.continueNextSurah);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const sheet = useSheet();
  const speedLabel = formatMessage('playback.speedValue', { speed });

  return (
    <View className="shrink flex-row items-center justify-between gap-3 px-gutter">
      <Chip
        icon={RepeatGlyph}
        label={speedLabel}
        aria-label={formatMessage('repeat.title') + formatMessage('common.separator') + speedLabel}
        tone={repeat ? 'solid' : 'tinted'}
        onPress={sheet.open}
      />
      <SwitchRow
        label={formatMessage('playback.continue')}
        isOn={continueNextSurah}
        onChange={(isOn) => updateSettings({ continueNextSurah: isOn })}
        className="shrink"
      />
      <RepeatSheet control={sheet} location={location} repeat={repeat} />
    </View>
  );
}
