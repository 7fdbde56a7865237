import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { MAX_FILE_MEGABYTES } from '@/stores/savedData/bookmarkFile';
import type { MergeReport } from '@/stores/savedData/bookmarkMerge';
import type { ImportResult } from '@/stores/savedData/bookmarksStore';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

interface ImportResultCardProps {
  result: ImportResult;
  onDismiss: () => void;
}

const OPTIONAL_COUNTS = ['addedNoteCount', 'keptNoteCount', 'unchangedCount'] as const;

/** A card and not a sheet, because iOS cannot present a modal while the file picker is closing. */
export function ImportResultCard({ result, onDismiss }: ImportResultCardProps): ReactNode {
  const { formatMessage } = useLocale();
  const isError = 'error' in result;
  const title = formatMessage(isError ? 'import.failed' : 'import.succeeded');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [result, title]);

  return (
    <View
      role="alert"
      className={`mx-gutter mb-3 rounded-card border px-4 pb-3 ${isError ? 'border-error bg-card' : 'border-accent bg-tint'}`}
    >
      <View className="-me-3 flex-row items-center">
        <Text weight="semibold" color={isError ? 'error' : 'accent'} className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={X}
          size={20}
          color="secondary"
          label={formatMessage('common.close')}
          onPress={onDismiss}
        />
      </View>
      {isError ? (
        <Text variant="label" weight="regular">
          {formatMessage(`import.error.${result.error.cause}`, {
            ...result.error,
            megabytes: MAX_FILE_MEGABYTES,
          })}
        </Text>
      ) : (
        <MergeCounts report={result.report} />
      )}
    </View>
  );
}

function MergeCounts({ report }: { report: MergeReport }): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const names = [
    'addedBookmarkCount',
    ...OPTIONAL_COUNTS.filter((name) => report[name] > 0),
  ] as const;
  return names.map((name) => (
    <View key={name} accessible className="flex-row gap-3 py-0.5">
      <Text variant="label" weight="regular" className="flex-1">
        {formatMessage(`import.${name}`)}
      </Text>
      <Text variant="label">{formatNumber(report[name])}</Text>
    </View>
  ));
}
