import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Image, ScrollView, View, type ImageStyle } from 'react-native';
import { CardSection } from '@/components/CardSection';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import appIcon from '../../../assets/icons/splash-icon.png';
import { SourceCredit } from './SourceCredit';

const ICON_STYLE: ImageStyle = { width: 88, height: 88 };

export function AboutAppScreen(): ReactNode {
  const { formatMessage } = useLocale();

  return (
    <Screen>
      <TopBar title={formatMessage('about.title')} />
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-6 pt-1">
        <View className="items-center gap-1">
          <Image aria-hidden source={appIcon} style={ICON_STYLE} />
          <Text variant="heading" align="center" className="mt-2">
            {formatMessage('app.name')}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {formatMessage('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
          <Text color="secondary" align="center" className="mt-1 max-w-sm">
            {formatMessage('about.summary')}
          </Text>
        </View>
        <CardSection title={formatMessage('about.privacy')}>
          <View className="gap-3 py-2">
            <Text>{formatMessage('about.privacyData')}</Text>
            <Text>{formatMessage('about.privacyNetwork')}</Text>
          </View>
        </CardSection>
        <CardSection title={formatMessage('about.sources')}>
          <SourceCredit titleKey="about.text.title" termsKey="about.text.terms" host="tanzil.net" />
          <SourceCredit titleKey="about.translation.title" termsKey="about.translation.terms" />
          <SourceCredit
            titleKey="about.recitation.title"
            termsKey="about.recitation.terms"
            host="mp3quran.net"
          />
          <SourceCredit titleKey="tab.topics" termsKey="topics.notice" />
          <SourceCredit
            titleKey="about.fonts.title"
            termsKey="about.fonts.terms"
            host="openfontlicense.org"
          />
          <SourceCredit titleKey="about.data.title" termsKey="about.data.terms" />
        </CardSection>
      </ScrollView>
    </Screen>
  );
}
