import { Circle, Line, Rect } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import type { DeviceInfo } from '@/services/device/deviceService';
import { colors } from '@/theme';

export const DEVICE_HALF_HEIGHT = 96;
export const FRONT_SENSOR_Y = -83;

const BEZEL_WIDTH = 5;

const PHONE_SHAPE = { halfWidth: 46, cornerRadius: 17 };
const TABLET_SHAPE = { halfWidth: 66, cornerRadius: 11 };

export function getDeviceShape({ isTablet }: DeviceInfo) {
  return isTablet ? TABLET_SHAPE : PHONE_SHAPE;
}

function getBody(device: DeviceInfo, inset: number) {
  const shape = getDeviceShape(device);
  const halfWidth = shape.halfWidth - inset;
  const halfHeight = DEVICE_HALF_HEIGHT - inset;
  return {
    x: -halfWidth,
    y: -halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
    rx: shape.cornerRadius - inset,
  };
}

/** The front of the device, for a `DrawingLayer`. */
export function DeviceOutline() {
  const device = useServices().device.info;
  return (
    <>
      <Rect {...getBody(device, 0)} fill={colors.surfaceDeep} stroke={colors.borderStrong} />
      <Rect {...getBody(device, BEZEL_WIDTH)} fill={colors.surface} />
      {device.platform === 'ios' && !device.isTablet ? (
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
