import type { ReactNode } from 'react';
import { InvalidLink } from '@/components/InvalidLink';

export function NotFoundScreen(): ReactNode {
  return <InvalidLink />;
}
