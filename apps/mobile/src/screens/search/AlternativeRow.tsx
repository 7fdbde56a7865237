import type { SearchAlternative } from '@mathani/quran/search';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import type { SearchCriteria } from '@/stores/searchStore';
import { OfferRow } from './OfferRow';
import { useSearchActions } from './useSearchActions';

interface AlternativeRowProps {
  request: SearchCriteria;
  alternative: SearchAlternative;
}

const SETTING_NAMES = ['scope', 'mode', 'wholeWords'] as const;

/** Offers the same query under wider settings, and names each setting that would change. */
export function AlternativeRow({ request, alternative }: AlternativeRowProps): ReactNode {
  const { formatMessage } = useLocale();
  const { selectSearch } = useSearchActions();
  const { scope, mode, wholeWords, total } = alternative;
  const changes = SETTING_NAMES.filter((name) => alternative[name] !== request[name]).map((name) =>
    formatMessage(`search.widen.${name}`),
  );

  return (
    <OfferRow
      icon={Search}
      label={changes.join(formatMessage('common.separator'))}
      detail={formatMessage('count.verses', { count: total })}
      onPress={() => selectSearch({ scope, mode, wholeWords })}
    />
  );
}
