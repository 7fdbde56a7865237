import type { VerseLocation } from '@mathani/quran';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SurahPickerSheet } from '@/components/picker/SurahPickerSheet';
import { VersePickerSheet } from '@/components/picker/VersePickerSheet';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useSheet } from '@/ui/useSheet';

interface ScopePickerProps {
  level: 'surah' | 'verse';
  location: VerseLocation;
  onChange: (location: VerseLocation) => void;
}

/** Names the surah or verse that is counted, and opens its picker. */
export function ScopePicker({ level, location, onChange }: ScopePickerProps): ReactNode {
  const { formatMessage, formatVerseTitle, getSurahName } = useLocale();
  const sheet = useSheet();
  const isVerse = level === 'verse';
  const title = isVerse ? formatVerseTitle(location) : getSurahName(location.surah);

  return (
    <View>
      <Touchable
        aria-label={formatMessage(isVerse ? 'stats.changeVerse' : 'stats.changeSurah', { title })}
        onPress={sheet.open}
        className="flex-row items-center gap-3 rounded-card bg-tint px-3 py-2"
      >
        <Rosette number={location.surah} />
        <Text variant="rowTitle" color="accent" className="flex-1">
          {title}
        </Text>
        <Icon icon={ChevronDown} color="accent" />
      </Touchable>
      {isVerse ? (
        <VersePickerSheet
          control={sheet}
          title={formatMessage('stats.chooseVerse')}
          submitLabel={formatMessage('stats.show')}
          initialSurah={location.surah}
          onSelect={onChange}
        />
      ) : (
        <SurahPickerSheet control={sheet} onSelect={(surah) => onChange({ surah, verse: 1 })} />
      )}
    </View>
  );
}
