import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FACE_VIEW } from '@/diagnostics/depth/dotField';
import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

const { columnCount, rowCount, guideWidth, guideHeight } = FACE_VIEW;
const RADIUS_X = guideWidth / 2;
const RADIUS_Y = guideHeight / 2;

/** Two arcs, clockwise from the top. */
const OVAL_PATH = [
  `M${columnCount / 2} ${rowCount / 2 - RADIUS_Y}`,
  `a${RADIUS_X} ${RADIUS_Y} 0 0 1 0 ${guideHeight}`,
  `a${RADIUS_X} ${RADIUS_Y} 0 0 1 0 ${-guideHeight}`,
].join('');

/** Ramanujan's approximation. */
const OVAL_LENGTH =
  Math.PI *
  (3 * (RADIUS_X + RADIUS_Y) - Math.sqrt((3 * RADIUS_X + RADIUS_Y) * (RADIUS_X + 3 * RADIUS_Y)));

const OVAL = { d: OVAL_PATH, fill: 'none', strokeWidth: 0.7, strokeLinecap: 'round' } as const;
const PLAIN_OUTLINE = { stroke: colors.borderStrong, strokeWidth: 0.35 };
const PROBLEM_OUTLINE = { stroke: colors.warning, strokeWidth: 0.5, strokeDasharray: [0.5, 1.4] };

interface FaceGuideProps extends Size {
  fraction: number;
  hasProblem: boolean;
}

/** The oval that the face belongs in, drawn over the dots. Its outline fills with `fraction`. */
export function FaceGuide({ fraction, hasProblem, width, height }: FaceGuideProps) {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
      style={StyleSheet.absoluteFill}
    >
      <Path {...OVAL} {...(hasProblem ? PROBLEM_OUTLINE : PLAIN_OUTLINE)} />
      {!hasProblem && fraction > 0 && (
        <Path
          {...OVAL}
          stroke={colors.accent}
          strokeDasharray={[OVAL_LENGTH * fraction, OVAL_LENGTH]}
        />
      )}
    </Svg>
  );
}
