import { getVerseText } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { VerseText } from '@/ui/VerseText';

export function VerseTranslation({ location }: { location: VerseLocation }): ReactNode {
  const { formatVerseTitle } = useLocale();
  return (
    <View className="gap-1 py-3">
      <Text variant="caption" color="secondary">
        {formatVerseTitle(location)}
      </Text>
      <VerseText language="en" text={getVerseText(location, 'en')} />
    </View>
  );
}
