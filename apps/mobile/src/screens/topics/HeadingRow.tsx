import type { TopicHeading } from '@mathani/content/topics';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

interface HeadingRowProps {
  heading: TopicHeading;
  /** Omitted while the grid of headings is hidden. */
  onShowHeadings?: (() => void) | undefined;
}

export function HeadingRow({ heading, onShowHeadings }: HeadingRowProps): ReactNode {
  const { formatMessage, getTitle } = useLocale();
  return (
    <View testID={`topic-heading-${heading.id}`} className="bg-page px-gutter">
      <View className="flex-row items-center border-b border-accent pb-1.5 pt-3">
        <View className="min-h-touch flex-1 justify-center">
          <Text role="heading" aria-level={2} variant="rowTitle" color="accent">
            {getTitle(heading)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatMessage('topics.count', { count: heading.topics.length })}
          </Text>
        </View>
        {onShowHeadings && (
          <IconButton
            icon={LayoutGrid}
            size={20}
            color="secondary"
            label={formatMessage('topics.headings')}
            onPress={onShowHeadings}
            className="-me-3.5"
          />
        )}
      </View>
    </View>
  );
}
