import type { Highlights } from '@mathani/quran/search';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { VerseRow, type VerseRowProps } from '../VerseRow';
import { useResultLanguage } from './useResultLanguage';

interface ResultRowProps extends Omit<VerseRowProps, 'displayMode' | 'footer'> {
  highlights?: Highlights | undefined;
}

const HIDDEN_LANGUAGES = { ar: 'en', en: 'ar', both: null } as const;

/** A verse in the result language, with a notice when it matched in the language that is hidden. */
export function ResultRow(props: ResultRowProps): ReactNode {
  const { formatMessage } = useLocale();
  const resultLanguage = useResultLanguage();
  const hiddenLanguage = HIDDEN_LANGUAGES[resultLanguage];
  const hasHiddenMatch = hiddenLanguage && Boolean(props.highlights?.[hiddenLanguage].length);

  return (
    <VerseRow
      {...props}
      displayMode={resultLanguage}
      footer={
        hasHiddenMatch && (
          <View className="mt-2 flex-row items-center gap-1.5">
            <Icon icon={Languages} size={15} color="secondary" />
            <Text variant="caption" color="secondary" className="shrink">
              {formatMessage(`results.hiddenMatch.${hiddenLanguage}`)}
            </Text>
          </View>
        )
      }
    />
  );
}
