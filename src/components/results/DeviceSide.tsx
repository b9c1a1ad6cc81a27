import type { DeviceShape } from '@probewise/core';
import { G, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const SHAPE_PAINTS = {
  front: { fill: colors.surface, stroke: colors.placeholder },
  back: { fill: colors.surfaceRaised, stroke: colors.placeholder },
  module: { fill: colors.card, stroke: colors.borderStrong },
  lens: { fill: colors.surfaceDeep, stroke: colors.placeholder },
  cutout: { fill: colors.borderStrong },
};

interface DeviceSideProps {
  shapes: readonly DeviceShape[];
  x: number;
  y: number;
}

/** The front or the back of the device, inside an `Svg`. */
export function DeviceSide({ shapes, x, y }: DeviceSideProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      {shapes.map(({ role, bounds }, index) => (
        <Rect key={index} {...bounds} {...SHAPE_PAINTS[role]} />
      ))}
    </G>
  );
}
