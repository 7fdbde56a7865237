import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/theme/palette';

const OUTER_PATH = 'M30 2H320Q326 24 349 32Q326 40 320 62H30Q24 40 1 32Q24 24 30 2Z';
const INNER_PATH = 'M34 7H316Q321 24 337 32Q321 40 316 57H34Q29 40 13 32Q29 24 34 7Z';
const DIAMONDS_PATH = 'M52 26l6 6-6 6-6-6ZM298 26l6 6-6 6-6-6Z';

/** The ornamental frame around a surah's name. */
export function Cartouche({ children }: { children: ReactNode }): ReactNode {
  const { ornament } = usePalette();
  return (
    <View className="min-h-16 w-full max-w-[360px] items-center justify-center self-center">
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 350 64"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={ornament}>
          <Path d={OUTER_PATH} strokeWidth={1.2} />
          <Path d={INNER_PATH} strokeWidth={0.6} />
          <Path d={DIAMONDS_PATH} />
        </G>
      </Svg>
      {children}
    </View>
  );
}
