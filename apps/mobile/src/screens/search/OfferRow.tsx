import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface OfferRowProps {
  icon: LucideIcon;
  label: string;
  detail: string | undefined;
  onPress: () => void;
}

/** A row that leads to a passage, a topic or another search. */
export function OfferRow({ icon, label, detail, onPress }: OfferRowProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="my-1 min-h-touch flex-row items-center gap-2 rounded-card bg-tint py-2 pe-2 ps-3.5"
    >
      <Icon icon={icon} size={18} color="accent" />
      <Text variant="label" color="accent" className="ms-0.5 flex-1">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondary" align="end" className="max-w-[40%]">
          {detail}
        </Text>
      )}
      <Icon icon={ChevronRight} size={18} color="accent" isDirectional />
    </Touchable>
  );
}
