import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

interface ViewfinderMarksProps extends Size {
  isFocusing: boolean;
}

/** A grid of thirds, and focus brackets while the lens moves. */
export function ViewfinderMarks({ isFocusing, width, height }: ViewfinderMarksProps) {
  const gridPath = [1 / 3, 2 / 3]
    .map(fraction => `M${fraction * width} 0V${height}M0 ${fraction * height}H${width}`)
    .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={gridPath} stroke={colors.border} />
      {isFocusing && (
        <G transform={`translate(${width / 2} ${height / 2})`}>
          {[0, 90, 180, 270].map(angleDeg => (
            <Path
              key={angleDeg}
              d="M-36 -18v-12a6 6 0 0 1 6 -6h12"
              transform={`rotate(${angleDeg})`}
              fill="none"
              stroke={colors.text}
              strokeWidth={3}
              strokeLinecap="round"
            />
          ))}
        </G>
      )}
    </Svg>
  );
}
