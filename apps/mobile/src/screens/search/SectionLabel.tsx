import type { ReactNode } from 'react';
import { Text } from '@/ui/Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" color="secondary" className="pb-1 pt-3">
      {children}
    </Text>
  );
}
