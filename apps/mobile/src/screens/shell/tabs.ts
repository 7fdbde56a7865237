import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Shapes from 'lucide-react-native/icons/shapes';
import type { MessageKey } from '@/i18n/messages';

export interface TabDefinition {
  routeName: string;
  labelKey: MessageKey;
  icon: LucideIcon;
}

// A link to a shared route opens in the group that sorts first, so the Read tab is named `home`.
export const TAB_DEFINITIONS: readonly TabDefinition[] = [
  { routeName: '(home)', labelKey: 'tab.read', icon: BookOpen },
  { routeName: '(search)', labelKey: 'tab.search', icon: Search },
  { routeName: '(topics)', labelKey: 'tab.topics', icon: Shapes },
  { routeName: '(stats)', labelKey: 'tab.stats', icon: ChartColumn },
  { routeName: '(more)', labelKey: 'tab.more', icon: Ellipsis },
];
