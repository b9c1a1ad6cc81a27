import Svg, { Path } from 'react-native-svg';

import type { DotField } from '@/diagnostics/depth/dotField';
import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

import { DotBands } from './DotBands';

interface DotFieldDrawingProps extends Size {
  dotField: DotField;
  /** Marks the extent of the view, so that a dead edge shows as a gap. */
  hasBackdrop: boolean;
}

export function DotFieldDrawing({ dotField, hasBackdrop, width, height }: DotFieldDrawingProps) {
  const { columnCount, rowCount, paths } = dotField;
  return (
    <Svg width={width} height={height} viewBox={`-0.5 -0.5 ${columnCount} ${rowCount}`}>
      {hasBackdrop && <Path d={`M-.5 -.5h${columnCount}v${rowCount}H-.5z`} fill={colors.card} />}
      <DotBands paths={paths} dotSpacing={1} />
    </Svg>
  );
}
