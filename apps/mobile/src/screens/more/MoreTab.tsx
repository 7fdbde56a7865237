import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CardSection } from '@/components/CardSection';
import { NavigationRow } from '@/components/NavigationRow';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Screen } from '@/ui/Screen';
import { TabHeading } from '@/ui/TabHeading';

export function MoreTab(): ReactNode {
  const { formatMessage } = useLocale();
  const count = useAppStore('bookmarks', (state) => Object.keys(state.bookmarksByVerseId).length);

  return (
    <Screen>
      <TabHeading title={formatMessage('tab.more')} />
      <ScrollView contentContainerClassName="px-gutter pb-6 pt-1">
        <CardSection>
          <NavigationRow
            href="/bookmarks"
            icon={BookmarkIcon}
            label={formatMessage('bookmarks.title')}
            detail={formatMessage(count > 0 ? 'bookmarks.count' : 'more.bookmarksDetail', {
              count,
            })}
          />
          <NavigationRow
            href="/settings"
            icon={Settings2}
            label={formatMessage('settings.title')}
            detail={formatMessage('more.settingsDetail')}
          />
          <NavigationRow
            href="/about"
            icon={Info}
            label={formatMessage('about.title')}
            detail={formatMessage('more.aboutDetail')}
          />
        </CardSection>
      </ScrollView>
    </Screen>
  );
}
