import Svg, { Path } from 'react-native-svg';

import { DEPTH_BAND_COUNT, type DotField } from '@/diagnostics/depth/dotField';
import type { Size } from '@/hooks/useLayoutSize';

import { DEPTH_PALETTE } from './depthPalette';

/** Diameters, as shares of the distance between two dots. */
const NEAREST_DOT_SIZE = 0.88;
const FARTHEST_DOT_SIZE = 0.4;
const DOT_SIZE_STEP = (NEAREST_DOT_SIZE - FARTHEST_DOT_SIZE) / (DEPTH_BAND_COUNT - 1);

interface DotFieldDrawingProps extends Size {
  dotField: DotField;
}

export function DotFieldDrawing({ dotField, width, height }: DotFieldDrawingProps) {
  const { columnCount, rowCount, paths } = dotField;
  return (
    <Svg width={width} height={height} viewBox={`-0.5 -0.5 ${columnCount} ${rowCount}`}>
      {paths.map((pathData, bandIndex) => (
        <Path
          key={bandIndex}
          d={pathData}
          fill="none"
          stroke={DEPTH_PALETTE[bandIndex]}
          strokeWidth={NEAREST_DOT_SIZE - bandIndex * DOT_SIZE_STEP}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
