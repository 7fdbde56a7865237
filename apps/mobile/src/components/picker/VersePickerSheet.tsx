import { getSurah, isValidLocation } from '@mathani/content';
import { parseInteger, type VerseLocation } from '@mathani/quran';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Rosette } from '@/ui/Rosette';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';
import type { SheetControl } from '@/ui/useSheet';
import { SurahPickerList } from './SurahPickerList';

interface VersePickerSheetProps {
  control: SheetControl;
  title: string;
  submitLabel: string;
  /** The surah that is selected each time the sheet opens. */
  initialSurah: number;
  /** Runs once the sheet has closed. */
  onSelect: (location: VerseLocation) => void;
}

/** A surah picker and a verse number. An empty number selects verse 1. */
export function VersePickerSheet(props: VersePickerSheetProps): ReactNode {
  return <VersePickerForm key={props.control.openCount} {...props} />;
}

function VersePickerForm({
  control,
  title,
  submitLabel,
  initialSurah,
  onSelect,
}: VersePickerSheetProps): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  const [surah, setSurah] = useState(initialSurah);
  const [verseText, setVerseText] = useState('');
  const [isChoosingSurah, setIsChoosingSurah] = useState(false);

  const { verseCount } = getSurah(surah);
  const verse = verseText.trim() === '' ? 1 : parseInteger(verseText);
  const isValid = verse !== null && isValidLocation({ surah, verse });

  const submitForm = (): void => {
    if (isValid) control.closeAndRun(() => onSelect({ surah, verse }));
  };

  const selectSurah = (surahNumber: number): void => {
    setSurah(surahNumber);
    setIsChoosingSurah(false);
  };

  if (isChoosingSurah) {
    return (
      <Sheet
        control={control}
        title={formatMessage('picker.chooseSurah')}
        isFullHeight
        onDismiss={() => setIsChoosingSurah(false)}
      >
        <SurahPickerList onSelect={selectSurah} />
      </Sheet>
    );
  }

  return (
    <Sheet control={control} title={title}>
      <View className="gap-4">
        <View className="gap-1">
          <Text variant="caption" color="secondary">
            {formatMessage('picker.surah')}
          </Text>
          <Touchable
            aria-label={`${formatMessage('picker.surah')}: ${getSurahName(surah)}`}
            onPress={() => setIsChoosingSurah(true)}
            className="flex-row items-center gap-3 rounded-card border border-rule px-3 py-2"
          >
            <Rosette number={surah} />
            <Text variant="rowTitle" className="flex-1">
              {getSurahName(surah)}
            </Text>
            <Icon icon={ChevronDown} color="secondary" />
          </Touchable>
        </View>
        <TextField
          label={formatMessage('picker.verse')}
          placeholder={formatMessage('picker.verseRange', { verseCount })}
          error={isValid ? undefined : formatMessage('verse.outOfRange', { verseCount })}
          value={verseText}
          onChangeText={setVerseText}
          onSubmitEditing={submitForm}
          inputMode="numeric"
          enterKeyHint="go"
        />
        <Button label={submitLabel} onPress={submitForm} />
      </View>
    </Sheet>
  );
}
