import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { LabelledSelector } from '../LabelledSelector';
import { useDisplayOptions } from '../useDisplayOptions';
import { useResultLanguage } from './useResultLanguage';

export function ResultLanguageSelector(): ReactNode {
  const { formatMessage } = useLocale();
  const options = useDisplayOptions();
  const resultLanguage = useResultLanguage();
  const { setResultLanguage } = useStores().search.getState();
  return (
    <LabelledSelector
      label={formatMessage('results.language')}
      options={options}
      value={resultLanguage}
      onChange={setResultLanguage}
    />
  );
}
