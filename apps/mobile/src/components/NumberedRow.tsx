import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface NumberedRowProps {
  number: number;
  title: string;
  detail: string;
  trailing: ReactNode;
  onPress: () => void;
}

export const NUMBERED_ROW_MIN_HEIGHT = 72;

/** A row of the surah or juz list. */
export function NumberedRow({
  number,
  title,
  detail,
  trailing,
  onPress,
}: NumberedRowProps): ReactNode {
  return (
    <View className="px-gutter">
      <Touchable
        onPress={onPress}
        className="flex-row items-center gap-3.5 border-b border-rule py-2"
        style={{ minHeight: NUMBERED_ROW_MIN_HEIGHT }}
      >
        <Rosette number={number} />
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </View>
        {trailing}
      </Touchable>
    </View>
  );
}
