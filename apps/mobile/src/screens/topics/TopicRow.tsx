import type { Topic } from '@mathani/content/topics';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { openTopic } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export const TOPIC_ROW_MIN_HEIGHT = 52;

export function TopicRow({ topic }: { topic: Topic }): ReactNode {
  const { formatMessage, getTitle } = useLocale();

  const handlePress = (): void => {
    Keyboard.dismiss();
    openTopic(topic.id);
  };

  return (
    <View className="px-gutter">
      <Touchable
        testID={`topic-row-${topic.id}`}
        onPress={handlePress}
        className="flex-row items-center gap-4 border-b border-rule py-2.5"
        style={{ minHeight: TOPIC_ROW_MIN_HEIGHT }}
      >
        <Text className="flex-1">{getTitle(topic)}</Text>
        <Text variant="caption" color="secondary">
          {formatMessage('count.verses', { count: topic.verseIds.length })}
        </Text>
      </Touchable>
    </View>
  );
}
