import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { TouchGrid } from '@/diagnostics/screen/touchGrid';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface CellProps extends Size {
  x: number;
  y: number;
  isTouched: boolean;
  isMissed: boolean;
}

const Cell = memo(function Cell({ x, y, width, height, isTouched, isMissed }: CellProps) {
  const gap = Math.min(2, width * 0.06);
  const crossSize = Math.min(width, height) * 0.36;
  const crossStart = `M${(width - crossSize) / 2 - gap} ${(height - crossSize) / 2 - gap}`;
  const fillOpacity = useAnimatedFraction(isTouched || isMissed ? 0.9 : 0.1);
  const animatedProps = useAnimatedProps(() => ({ fillOpacity: fillOpacity.get() }));
  return (
    <G transform={`translate(${x + gap} ${y + gap})`}>
      <AnimatedRect
        width={width - 2 * gap}
        height={height - 2 * gap}
        rx={4 * gap}
        fill={isMissed ? colors.danger : colors.accent}
        stroke={colors.border}
        animatedProps={animatedProps}
      />
      {isMissed && (
        <Path
          d={`${crossStart}l${crossSize} ${crossSize}m0 -${crossSize}l-${crossSize} ${crossSize}`}
          stroke={colors.onAccent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </G>
  );
});

interface TouchGridDrawingProps extends Size {
  grid: TouchGrid;
  /** Marks the untouched cells as faults. */
  isFinal: boolean;
}

export function TouchGridDrawing({ grid, width, height, isFinal }: TouchGridDrawingProps) {
  const { columnCount, touchedCells } = grid;
  const cellWidth = width / columnCount;
  const cellHeight = height / (touchedCells.length / columnCount);
  return (
    <Svg width={width} height={height}>
      {touchedCells.map((isTouched, index) => (
        <Cell
          key={index}
          x={(index % columnCount) * cellWidth}
          y={Math.floor(index / columnCount) * cellHeight}
          width={cellWidth}
          height={cellHeight}
          isTouched={isTouched}
          isMissed={isFinal && !isTouched}
        />
      ))}
    </Svg>
  );
}
