import type { Topic } from '@mathani/content/topics';
import type { Reference } from '@mathani/quran/reference';
import BookOpen from 'lucide-react-native/icons/book-open';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { openReader, openTopic } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { OfferRow } from './OfferRow';
import { describeReference } from './referenceLabels';
import { useSearchActions } from './useSearchActions';

interface GoToRowsProps {
  references: readonly Reference[];
  topics: readonly Topic[];
}

/** The passages and topics that the query names. */
export function GoToRows({ references, topics }: GoToRowsProps): ReactNode {
  const locale = useLocale();
  const { formatMessage, getTitle } = locale;
  const { finishSearch } = useSearchActions();

  return (
    <>
      {references.map((reference) => {
        const { title, detail } = describeReference(reference, locale);
        return (
          <OfferRow
            key={title}
            icon={BookOpen}
            label={formatMessage('search.goTo', { title })}
            detail={detail}
            onPress={() => {
              finishSearch();
              openReader(reference.start);
            }}
          />
        );
      })}
      {topics.map((topic) => (
        <OfferRow
          key={topic.id}
          icon={Shapes}
          label={formatMessage('search.topic', { title: getTitle(topic) })}
          detail={formatMessage('count.verses', { count: topic.verseIds.length })}
          onPress={() => {
            finishSearch();
            openTopic(topic.id);
          }}
        />
      ))}
    </>
  );
}
