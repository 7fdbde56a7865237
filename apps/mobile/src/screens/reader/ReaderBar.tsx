import type { DisplayMode } from '@mathani/quran';
import Locate from 'lucide-react-native/icons/locate';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BackButton } from '@/components/BackButton';
import { useDisplayOptions } from '@/components/useDisplayOptions';
import { useLocale } from '@/i18n/useLocale';
import { getFadeStyle } from '@/motion/fade';
import { Icon } from '@/ui/Icon';
import { Selector } from '@/ui/Selector';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface ReaderBarProps {
  surah: number;
  isNameVisible: boolean;
  displayMode: DisplayMode;
  onDisplayModeChange: (displayMode: DisplayMode) => void;
  onGoToVerse: () => void;
}

/** The narrowest window in which the longest surah name fits at the bar title's size. */
const FULL_TITLE_MIN_WIDTH = 390;

export function ReaderBar({
  surah,
  isNameVisible,
  displayMode,
  onDisplayModeChange,
  onGoToVerse,
}: ReaderBarProps): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  const { width } = useWindowDimensions();
  const nameStyle = getFadeStyle(isNameVisible);
  const shortLabels = { ar: 'ع', en: 'En', both: formatMessage('reader.bothShort') };
  const options = useDisplayOptions().map((option) => ({
    ...option,
    shortLabel: shortLabels[option.value],
  }));

  return (
    <View className="min-h-14 flex-row items-center pe-2 ps-1">
      <BackButton />
      <Touchable
        aria-label={`${formatMessage('goTo.title')}: ${getSurahName(surah)}`}
        onPress={onGoToVerse}
        className="-ms-1.5 min-h-touch flex-1 flex-row items-center pe-2"
      >
        <Animated.View style={[{ flex: 1 }, nameStyle]}>
          <Text
            variant={width < FULL_TITLE_MIN_WIDTH ? 'label' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {getSurahName(surah)}
          </Text>
        </Animated.View>
        <Icon icon={Locate} size={20} color="accent" />
      </Touchable>
      <Selector
        label={formatMessage('reader.displayMode')}
        options={options}
        value={displayMode}
        onChange={onDisplayModeChange}
      />
    </View>
  );
}
