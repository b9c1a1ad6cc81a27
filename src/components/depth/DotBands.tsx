import { Path } from 'react-native-svg';

import { DEPTH_BAND_COUNT } from '@/diagnostics/depth/dotField';

import { DEPTH_PALETTE } from './depthPalette';

/** Diameters, as fractions of `dotSpacing`. */
const NEAREST_DOT_SIZE = 0.88;
const FARTHEST_DOT_SIZE = 0.5;
const DOT_SIZE_STEP = (NEAREST_DOT_SIZE - FARTHEST_DOT_SIZE) / (DEPTH_BAND_COUNT - 1);

interface DotBandsProps {
  /** SVG path data for each band of distance, nearest first. */
  paths: string[];
  dotSpacing: number;
}

/** Dots that are coloured and sized by distance. Nearer ones are drawn over farther ones. */
export function DotBands({ paths, dotSpacing }: DotBandsProps) {
  return paths
    .map((pathData, bandIndex) => (
      <Path
        key={bandIndex}
        d={pathData}
        fill="none"
        stroke={DEPTH_PALETTE[bandIndex]}
        strokeWidth={dotSpacing * (NEAREST_DOT_SIZE - bandIndex * DOT_SIZE_STEP)}
        strokeLinecap="round"
      />
    ))
    .reverse();
}
