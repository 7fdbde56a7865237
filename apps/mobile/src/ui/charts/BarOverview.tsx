import { SURAH_COUNT } from '@mathani/quran';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/palette';
import { buildOverviewPath, type Bar } from './barGeometry';
import { ChartCanvas } from './ChartCanvas';

interface BarOverviewProps {
  bars: readonly Bar[];
  width: number;
  firstVisibleSurah: number;
  lastVisibleSurah: number;
}

const HEIGHT = 48;
const PADDING = 4;

/** All 114 surahs on one scale, with a frame around those that the chart shows. */
export function BarOverview({
  bars,
  width,
  firstVisibleSurah,
  lastVisibleSurah,
}: BarOverviewProps): ReactNode {
  const { accent, card, well } = usePalette();
  const slotWidth = (width - 2 * PADDING) / SURAH_COUNT;

  return (
    <ChartCanvas width={width} height={HEIGHT}>
      <Rect width={width} height={HEIGHT} rx={6} fill={well} />
      <G transform={`translate(${PADDING} ${PADDING})`}>
        <Rect
          x={(firstVisibleSurah - 1) * slotWidth - 1}
          y={-PADDING / 2}
          width={(lastVisibleSurah - firstVisibleSurah + 1) * slotWidth + 2}
          height={HEIGHT - PADDING}
          rx={3}
          fill={card}
          stroke={accent}
        />
        <Path
          d={buildOverviewPath(bars, slotWidth, HEIGHT - 2 * PADDING)}
          stroke={accent}
          strokeWidth={0.7 * slotWidth}
        />
      </G>
    </ChartCanvas>
  );
}
