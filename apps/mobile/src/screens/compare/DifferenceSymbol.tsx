import type { DifferenceKind } from '@mathani/quran/similarity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { Icon } from '@/ui/Icon';
import { DIFFERENCE_MARKS } from './differenceMarks';

export function DifferenceSymbol({ kind }: { kind: DifferenceKind }): ReactNode {
  const { icon, color } = DIFFERENCE_MARKS[kind];
  const borderColor = usePalette()[color];
  return (
    <View
      className="h-5 w-5 items-center justify-center rounded-full border-2 bg-card"
      style={{ borderColor }}
    >
      <Icon icon={icon} size={13} />
    </View>
  );
}
