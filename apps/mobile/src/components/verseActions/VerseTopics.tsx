import { listVerseTopics } from '@mathani/content/topics';
import { formatVerseId, type VerseLocation } from '@mathani/quran';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface VerseTopicsProps {
  location: VerseLocation;
  onSelect: (topicId: string) => void;
}

/** A long verse has over twenty topics, which would push the sheet over the whole screen. */
const COLLAPSED_COUNT = 3;

export function VerseTopics({ location, onSelect }: VerseTopicsProps): ReactNode {
  const { formatMessage, getTitle } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = listVerseTopics(formatVerseId(location));
  if (topics.length === 0) return null;
  const isCollapsed = !isExpanded && topics.length > COLLAPSED_COUNT + 1;
  const shownTopics = isCollapsed ? topics.slice(0, COLLAPSED_COUNT) : topics;

  return (
    <View className="mt-2 border-t border-rule pt-3">
      <Text variant="caption" color="secondary">
        {formatMessage('action.topics')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {shownTopics.map((topic) => (
          <Chip key={topic.id} label={getTitle(topic)} onPress={() => onSelect(topic.id)} />
        ))}
        {isCollapsed && (
          <Chip
            tone="neutral"
            label={formatMessage('common.moreCount', { count: topics.length - COLLAPSED_COUNT })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}
