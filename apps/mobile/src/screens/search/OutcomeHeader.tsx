import { findGoToTargets } from '@mathani/content/references';
import { findNamedTopics } from '@mathani/content/topicSearch';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useMemo, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { hasFormFilter, hasSurahFilter, type FilteredRequest } from '@/stores/searchStore';
import { useStores } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { GoToRows } from './GoToRows';
import { InvalidQueryHelp } from './InvalidQueryHelp';
import { NoVersesFound } from './NoVersesFound';
import type { ListedOutcome } from './useSearchOutcome';

interface OutcomeHeaderProps {
  request: FilteredRequest;
  outcome: ListedOutcome;
  /** Rendered when there are matches. */
  children: ReactNode;
}

/** A second topic would push the first result off a small screen. */
const MAX_TOPIC_ROWS = 1;

function NoFilteredVerses(): ReactNode {
  const { formatMessage } = useLocale();
  const { clearFilters } = useStores().search.getState();
  return (
    <EmptyState
      icon={FunnelX}
      title={formatMessage('search.noMatch')}
      hint={formatMessage('filter.noMatchHint')}
    >
      <Button tone="tinted" label={formatMessage('filter.clear')} onPress={clearFilters} />
    </EmptyState>
  );
}

/** Everything between the options and the first result of a query that is not empty. */
export function OutcomeHeader({ request, outcome, children }: OutcomeHeaderProps): ReactNode {
  const { query } = request;
  const references = useMemo(() => findGoToTargets(query), [query]);
  const topics = useMemo(() => findNamedTopics(query).slice(0, MAX_TOPIC_ROWS), [query]);

  const renderOutcome = (): ReactNode => {
    if (outcome.error) return <InvalidQueryHelp request={request} error={outcome.error} />;
    if (outcome.total > 0) return children;
    if (hasFormFilter(request.filters) || hasSurahFilter(request.filters)) {
      return <NoFilteredVerses />;
    }
    return <NoVersesFound request={request} hasGoToRows={references.length + topics.length > 0} />;
  };

  return (
    <>
      <GoToRows references={references} topics={topics} />
      {renderOutcome()}
    </>
  );
}
