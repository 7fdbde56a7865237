import { listTopicHeadings, type TopicHeading } from '@mathani/content/topics';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Sprout from 'lucide-react-native/icons/sprout';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** Keyed by heading id. A heading added to the index shows the tab's icon until it is listed here. */
const HEADING_ICONS: Record<string, LucideIcon> = {
  belief: Compass,
  god: Sparkle,
  revelation: BookOpen,
  hereafter: Hourglass,
  worship: MoonStar,
  character: Heart,
  family: House,
  society: Scale,
  wealth: Coins,
  prophets: ScrollText,
  muhammad: TreePalm,
  stories: MapIcon,
  nature: Sprout,
  parables: Lightbulb,
};

/** At a font scale of 1. In a narrower window, a title's longest word does not fit half of it. */
const MIN_TWO_COLUMN_WIDTH = 300;

export function HeadingGrid({
  onSelect,
}: {
  onSelect: (heading: TopicHeading) => void;
}): ReactNode {
  const { formatMessage, getTitle } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width < MIN_TWO_COLUMN_WIDTH * fontScale ? 'w-full' : 'w-1/2';

  return (
    <View
      role="group"
      aria-label={formatMessage('topics.headings')}
      className="flex-row flex-wrap px-[16px] pb-2"
    >
      {listTopicHeadings().map((heading) => (
        <View key={heading.id} className={`p-[4px] ${cellWidth}`}>
          <Touchable
            onPress={() => onSelect(heading)}
            className="min-h-[52px] grow flex-row items-center gap-2.5 rounded-card border border-rule bg-card py-1.5 pe-1.5 ps-3"
          >
            <Icon icon={HEADING_ICONS[heading.id] ?? Shapes} size={20} color="accent" />
            <Text variant="caption" weight="semibold" className="flex-1">
              {getTitle(heading)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
