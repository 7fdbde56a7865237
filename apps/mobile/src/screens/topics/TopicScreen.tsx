import { findTopic } from '@mathani/content/topics';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvalidLink } from '@/components/InvalidLink';
import { useLocale } from '@/i18n/useLocale';
import { TopicVerses } from './TopicVerses';

export function TopicScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const topic = findTopic(String(useLocalSearchParams().topicId));
  if (!topic) return <InvalidLink reason={formatMessage('topics.unknown')} />;
  return <TopicVerses topic={topic} />;
}
