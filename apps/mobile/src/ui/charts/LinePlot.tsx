import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme/palette';
import { ChartCanvas } from './ChartCanvas';
import { CATEGORY_GAP, PLOT_BOTTOM, PLOT_TOP, type Point } from './geometry';
import { buildLinePaths } from './lineGeometry';

interface LinePlotProps {
  points: readonly Point[];
  selectedPoint: Point;
  width: number;
}

/** With less width than this for each point, the line is thinner and has no dots. */
const MIN_SPARSE_SPACING = 9;
const MARKER_RADIUS = 5;

export function LinePlot({ points, selectedPoint, width }: LinePlotProps): ReactNode {
  const { accent, card, secondary } = usePalette();
  const { line, area } = buildLinePaths(points);
  const isSparse = width / points.length >= MIN_SPARSE_SPACING;

  return (
    <ChartCanvas width={width} height={PLOT_BOTTOM + CATEGORY_GAP}>
      <Path d={area} fill={accent} fillOpacity={0.12} />
      <Path
        d={line}
        fill="none"
        stroke={accent}
        strokeWidth={isSparse ? 2 : 1.1}
        strokeLinejoin="round"
      />
      {isSparse && points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3} fill={accent} />)}
      <Path
        d={`M${selectedPoint.x} ${PLOT_TOP}V${PLOT_BOTTOM}`}
        stroke={secondary}
        strokeDasharray="3 3"
      />
      <Circle
        testID="verse-marker"
        cx={selectedPoint.x}
        cy={selectedPoint.y}
        r={MARKER_RADIUS}
        fill={card}
        stroke={accent}
        strokeWidth={2}
      />
    </ChartCanvas>
  );
}
