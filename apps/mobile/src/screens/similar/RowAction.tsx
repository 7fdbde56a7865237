import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

interface RowActionProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
}

/** A text button in the footer of a `VerseRow`. */
export function RowAction({ icon, label, ...props }: RowActionProps): ReactNode {
  return (
    <Touchable
      {...props}
      className="-mb-3 min-h-touch flex-row items-center gap-1.5 self-start pe-4"
    >
      <Icon icon={icon} size={16} color="accent" />
      <Text variant="label" color="accent" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
