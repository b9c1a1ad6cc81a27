import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Region } from '@/diagnostics/camera/analyzeFrame';
import type { PictureAssessment } from '@/diagnostics/camera/PictureAnalyzer';
import type { Size } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

/** Leaves a gap between a spot and its ring. */
const RING_SCALE = 1.3;
const TICK_LENGTH = 10;

interface FindingMarksProps extends Size, Pick<PictureAssessment, 'reason' | 'regions'> {
  /** Points per frame pixel. */
  scale: number;
}

function createRingPath({ x, y, width, height }: Region): string {
  const radius = (RING_SCALE * width) / 2;
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${x + width / 2 - radius} ${y + height / 2}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** A tick at each end, because an outline would cover the stripe. */
function createTicksPath({ x, y, width, height }: Region): string {
  return width > height
    ? `M${x} ${y + height / 2}h${TICK_LENGTH}m${width - 2 * TICK_LENGTH} 0h${TICK_LENGTH}`
    : `M${x + width / 2} ${y}v${TICK_LENGTH}m0 ${height - 2 * TICK_LENGTH}v${TICK_LENGTH}`;
}

function createMarkPath(reason: PictureAssessment['reason'], region: Region): string {
  if (reason === 'picture_spot') return createRingPath(region);
  if (reason === 'picture_stripes') return createTicksPath(region);
  return `M${region.x} ${region.y}h${region.width}v${region.height}h${-region.width}z`;
}

/** Marks a spot, stripes or a band. The dark casing keeps the marks visible on any picture. */
export function FindingMarks({ reason, regions, scale, ...size }: FindingMarksProps) {
  const path = regions
    .map(({ x, y, width, height }) =>
      createMarkPath(reason, {
        x: scale * x,
        y: scale * y,
        width: scale * width,
        height: scale * height,
      })
    )
    .join('');
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={path} fill="none" stroke={colors.scrim} strokeWidth={6} strokeLinecap="round" />
      <Path d={path} fill="none" stroke={colors.warning} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
