import { getSurah } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Repeat } from '@/audio/playbackState';
import {
  getRepeatBounds,
  parseRepeatForm,
  updateRepeatForm,
  type RepeatField,
} from '@/audio/repeatForm';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { StepperField } from './StepperField';

export interface RepeatFormProps {
  /** The verse that the form starts with when there is no `repeat`. */
  location: VerseLocation;
  repeat: Repeat | null;
  onDone: () => void;
}

const FIELDS: RepeatField[] = ['firstVerse', 'lastVerse', 'count'];
const DEFAULT_REPEAT_COUNT = 3;

export function RepeatForm({ location, repeat, onDone }: RepeatFormProps): ReactNode {
  const { surah, verse } = location;
  const { formatMessage, formatNumber } = useLocale();
  const { startRepeat, clearRepeat } = useStores().playback.getState();
  const hasVerseTimings = useAppStore('playback', (state) => state.hasVerseTimings(surah));
  const [values, setValues] = useState({
    firstVerse: formatNumber(repeat?.firstVerse ?? verse),
    lastVerse: formatNumber(repeat?.lastVerse ?? verse),
    count: formatNumber(repeat?.count ?? DEFAULT_REPEAT_COUNT),
  });

  if (!hasVerseTimings) return <Text color="secondary">{formatMessage('repeat.unavailable')}</Text>;

  const { verseCount } = getSurah(surah);
  const bounds = getRepeatBounds(values, verseCount);
  const range = parseRepeatForm(values, verseCount);

  const submitForm = (): void => {
    if (range) startRepeat(surah, range);
    onDone();
  };

  const stopRepeating = (): void => {
    clearRepeat();
    onDone();
  };

  return (
    <View className="gap-2">
      {FIELDS.map((field) => (
        <StepperField
          key={field}
          label={formatMessage(`repeat.${field}`)}
          text={values[field]}
          bounds={bounds[field]}
          onChangeText={(text) => setValues(updateRepeatForm(values, field, text))}
        />
      ))}
      <View className="mt-3 flex-row flex-wrap gap-3">
        {repeat && (
          <Button
            tone="neutral"
            label={formatMessage('repeat.stop')}
            onPress={stopRepeating}
            className="grow"
          />
        )}
        <Button
          label={formatMessage('repeat.start')}
          disabled={!range}
          onPress={submitForm}
          className="grow"
        />
      </View>
    </View>
  );
}
