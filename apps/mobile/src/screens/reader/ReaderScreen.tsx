import { isValidLocation, SURAHS } from '@mathani/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvalidLink } from '@/components/InvalidLink';
import { readDisplayParameter, readIntegerParameter } from '@/components/routeParameters';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Reader } from './Reader';

export function ReaderScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const { defaultDisplay } = useStores().settings.getState();
  const parameters = useLocalSearchParams();
  const location = {
    surah: readIntegerParameter(parameters.surah) ?? 0,
    verse: readIntegerParameter(parameters.verse ?? '1') ?? 0,
  };

  if (!isValidLocation(location)) {
    const verseCount = SURAHS[location.surah - 1]?.verseCount;
    const reason = verseCount
      ? formatMessage('verse.outOfRange', { verseCount })
      : formatMessage('surah.outOfRange');
    return <InvalidLink reason={reason} />;
  }

  return (
    <Reader
      routeLocation={location}
      initialDisplayMode={readDisplayParameter(parameters.display) ?? defaultDisplay}
    />
  );
}
