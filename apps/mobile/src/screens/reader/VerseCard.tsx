import { formatVerseId, type DisplayMode, type VerseLocation } from '@mathani/quran';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { VerseBody } from '@/components/VerseBody';
import { getFadeStyle } from '@/motion/fade';
import { VerseCardHeader } from './VerseCardHeader';
import type { VerseScroller } from './verseScroller';

export interface VerseCardActions {
  onOpenActions: (location: VerseLocation) => void;
  onOpenBookmark: (location: VerseLocation) => void;
}

interface VerseCardProps extends VerseLocation, VerseCardActions {
  displayMode: DisplayMode;
  fontSize: number;
  isHighlighted: boolean;
  isRecited: boolean;
  scroller: VerseScroller;
}

export const VerseCard = memo(function VerseCard({
  surah,
  verse,
  displayMode,
  fontSize,
  isHighlighted,
  scroller,
  ...headerProps
}: VerseCardProps): ReactNode {
  const location = { surah, verse };
  const highlightStyle = getFadeStyle(isHighlighted);

  const recordTextExtent = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    scroller.textExtents.set(verse, { top: layout.y, height: layout.height });
  };

  return (
    <View
      ref={(view) => void scroller.rowViews.set(verse, view)}
      collapsable={false}
      className="px-gutter"
    >
      <Pressable
        testID={`verse-card-${formatVerseId(location)}`}
        aria-current={isHighlighted}
        accessible={false}
        tabIndex={-1}
        onLongPress={() => headerProps.onOpenActions(location)}
        className="web:cursor-auto select-none rounded-card border border-rule bg-card px-4 pb-3.5 pt-1.5"
      >
        <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
          <View className="absolute -inset-px rounded-card border border-accent bg-tint" />
        </Animated.View>
        <VerseCardHeader {...headerProps} location={location} />
        <View onLayout={recordTextExtent}>
          <VerseBody
            location={location}
            displayMode={displayMode === 'en' ? 'en' : 'ar'}
            fontSize={fontSize}
          />
        </View>
        {displayMode === 'both' && (
          <VerseBody location={location} displayMode="en" fontSize={fontSize} />
        )}
      </Pressable>
    </View>
  );
});
