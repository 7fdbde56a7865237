import type { DifferenceKind } from '@mathani/quran/similarity';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ColorRole } from '@/theme/palette';

/** Each kind has its own symbol, so that it can be told without colour. */
export const DIFFERENCE_MARKS: Record<DifferenceKind, { icon: LucideIcon; color: ColorRole }> = {
  changed: { icon: EqualNot, color: 'ornament' },
  moved: { icon: ArrowLeftRight, color: 'secondary' },
  missing: { icon: Minus, color: 'error' },
  added: { icon: Plus, color: 'accent' },
};
