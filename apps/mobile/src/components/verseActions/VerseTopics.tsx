import { listVerseTopics } from '@mathani/content/topics';
import { formatVerseId, type VerseLocation } from '@mathani/quran';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface VerseTopicsProps {
  location: VerseLocation;
  onSelect: (topicId: string) => void;
}

export function VerseTopics({ location, onSelect }: VerseTopicsProps): ReactNode {
  const { formatMessage, getTitle } = useLocale();
  const topics = listVerseTopics(formatVerseId(location));
  if (topics.length === 0) return null;

  return (
    <View className="mt-2 border-t border-rule pt-3">
      <Text variant="caption" color="secondary">
        {formatMessage('action.topics')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {topics.map((topic) => (
          <Chip key={topic.id} label={getTitle(topic)} onPress={() => onSelect(topic.id)} />
        ))}
      </View>
    </View>
  );
}
