import { Circle, Line, Rect } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import { colors } from '@/theme';

export const PHONE_HALF_WIDTH = 46;
export const PHONE_HALF_HEIGHT = 96;
export const FRONT_SENSOR_Y = -83;

const BEZEL_WIDTH = 5;

function getBody(inset: number) {
  const halfWidth = PHONE_HALF_WIDTH - inset;
  const halfHeight = PHONE_HALF_HEIGHT - inset;
  return {
    x: -halfWidth,
    y: -halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
    rx: 17 - inset,
  };
}

/** The front of the device, for a `DrawingLayer`. */
export function PhoneOutline() {
  const { platform, isTablet } = useServices().device.info;
  return (
    <>
      <Rect {...getBody(0)} fill={colors.surfaceDeep} stroke={colors.borderStrong} />
      <Rect {...getBody(BEZEL_WIDTH)} fill={colors.surface} />
      {platform === 'ios' && !isTablet ? (
        <Rect
          transform={`translate(-13 ${FRONT_SENSOR_Y - 4})`}
          width={26}
          height={8}
          rx={4}
          fill={colors.surfaceDeep}
        />
      ) : (
        <Circle cy={FRONT_SENSOR_Y} r={3.5} fill={colors.surfaceDeep} />
      )}
      <Line x1={-14} x2={14} y1={85} y2={85} stroke={colors.border} />
    </>
  );
}
