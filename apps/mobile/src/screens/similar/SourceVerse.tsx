import { getVerseText } from '@mathani/content';
import { countText, type DisplayMode, type VerseLocation } from '@mathani/quran';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { VerseRow } from '@/components/VerseRow';
import { useLocale } from '@/i18n/useLocale';
import { RowAction } from './RowAction';

interface SourceVerseProps {
  location: VerseLocation;
  displayMode: DisplayMode;
}

/** A longer verse starts collapsed, because on a phone it would push every result out of view. */
const MAX_EXPANDED_WORD_COUNT = 22;
const COLLAPSED_TOKEN_COUNT = 12;

export function SourceVerse({ location, displayMode }: SourceVerseProps): ReactNode {
  const { formatMessage } = useLocale();
  const isLong = countText(getVerseText(location, 'ar')).wordCount > MAX_EXPANDED_WORD_COUNT;
  const [isCollapsed, setIsCollapsed] = useState(isLong);

  return (
    <VerseRow
      location={location}
      displayMode={displayMode}
      isEmphasized
      maxTokenCount={isCollapsed ? COLLAPSED_TOKEN_COUNT : undefined}
      footer={
        isLong && (
          <RowAction
            icon={isCollapsed ? ChevronDown : ChevronUp}
            label={formatMessage(isCollapsed ? 'similar.expand' : 'similar.collapse')}
            aria-expanded={!isCollapsed}
            onPress={() => setIsCollapsed(!isCollapsed)}
          />
        )
      }
    />
  );
}
