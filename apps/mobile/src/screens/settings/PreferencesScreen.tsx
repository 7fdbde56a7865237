import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { CardSection } from '@/components/CardSection';
import { NavigationRow } from '@/components/NavigationRow';
import { TopBar } from '@/components/TopBar';
import { useDisplayOptions } from '@/components/useDisplayOptions';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Screen } from '@/ui/Screen';
import { ChoiceField } from './ChoiceField';
import { ClearHistoryRow } from './ClearHistoryRow';
import { FontSizeField } from './FontSizeField';

const INTERFACE_LANGUAGES = ['en', 'ar'] as const;
const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function PreferencesScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const displayOptions = useDisplayOptions();
  const { updateSettings, ...settings } = useAppStore('settings', (state) => state);

  return (
    <Screen>
      <TopBar title={formatMessage('settings.title')} />
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-6 pt-1">
        <CardSection title={formatMessage('settings.interface')}>
          <ChoiceField
            label={formatMessage('settings.language')}
            hint={Platform.OS === 'web' ? undefined : formatMessage('settings.languageRestart')}
            options={INTERFACE_LANGUAGES.map((value) => ({
              value,
              label: formatMessage(`settings.language.${value}`),
            }))}
            value={settings.uiLanguage}
            onChange={(uiLanguage) => updateSettings({ uiLanguage })}
          />
          <ChoiceField
            label={formatMessage('settings.theme')}
            options={THEME_CHOICES.map((value) => ({
              value,
              label: formatMessage(`settings.theme.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </CardSection>
        <CardSection title={formatMessage('settings.reading')}>
          <ChoiceField
            label={formatMessage('settings.defaultDisplay')}
            options={displayOptions}
            value={settings.defaultDisplay}
            onChange={(defaultDisplay) => updateSettings({ defaultDisplay })}
          />
          <FontSizeField
            fontSize={settings.fontSize}
            onChange={(fontSize) => updateSettings({ fontSize })}
          />
        </CardSection>
        <CardSection title={formatMessage('settings.storage')}>
          <NavigationRow
            href="/downloads"
            icon={Download}
            label={formatMessage('downloads.title')}
            detail={formatMessage('settings.downloadsDetail')}
          />
          <ClearHistoryRow />
        </CardSection>
      </ScrollView>
    </Screen>
  );
}
