import type { StatsScope } from '@mathani/content/stats';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { VerseRow } from '@/components/VerseRow';
import { ExtremeVerses } from './ExtremeVerses';
import { LetterTable } from './LetterTable';

const DetailSections = memo(function DetailSections({ scope }: { scope: StatsScope }): ReactNode {
  return (
    <>
      {scope.level === 'verse' ? (
        <VerseRow location={scope} displayMode="ar" />
      ) : (
        <ExtremeVerses scope={scope} />
      )}
      <LetterTable scope={scope} />
    </>
  );
});

/** The sections after the charts. They start below the fold, so they render after the first paint. */
export function ScopeDetails({ scope }: { scope: StatsScope }): ReactNode {
  const deferredScope = useDeferredValue<StatsScope | null>(scope, null);
  return deferredScope && <DetailSections scope={deferredScope} />;
}
