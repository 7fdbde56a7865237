import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/Icon';
import { MenuRow } from '@/ui/MenuRow';

interface NavigationRowProps {
  href: Href;
  icon: LucideIcon;
  label: string;
  detail: string;
}

/** A menu row that opens the screen at `href`. */
export function NavigationRow({ href, ...rowProps }: NavigationRowProps): ReactNode {
  return (
    <MenuRow
      {...rowProps}
      trailing={<Icon icon={ChevronRight} size={20} color="secondary" isDirectional />}
      onPress={() => router.navigate(href)}
    />
  );
}
