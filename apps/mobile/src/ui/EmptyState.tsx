import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RosetteFrame } from './Rosette';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string | undefined;
  /** Actions under the hint. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-gutter py-8">
      <RosetteFrame size={80}>
        <Icon icon={icon} size={28} color="accent" />
      </RosetteFrame>
      <Text variant="rowTitle" align="center" aria-live="polite" className="mt-2">
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="secondary" align="center" className="max-w-sm">
          {hint}
        </Text>
      )}
      {children !== undefined && <View className="mt-3 items-center gap-3">{children}</View>}
    </View>
  );
}
