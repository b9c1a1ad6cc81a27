import { getDeviceShapes } from '@probewise/core';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { colors } from '@/theme';

import { DeviceSide } from '../results/DeviceSide';

/** How much of the back shows beside the front: enough for its cameras. */
const BACK_VISIBLE_WIDTH = 40;
const STROKE_MARGIN = 1;

const DOT_PITCH = 7;
const DOT_COLUMN_COUNT = 7;
const DOT_ROW_COUNT = 13;
const DOT_COLORS = [colors.text, colors.accent, colors.accent, colors.status, colors.judged];

/** A dot field around the origin, in the style of the depth tests. */
const DOTS = Array.from({ length: DOT_COLUMN_COUNT * DOT_ROW_COUNT }, (_, index) => {
  const column = (index % DOT_COLUMN_COUNT) - (DOT_COLUMN_COUNT - 1) / 2;
  const row = Math.floor(index / DOT_COLUMN_COUNT) - (DOT_ROW_COUNT - 1) / 2;
  const distance = Math.hypot(column, 0.75 * row);
  return {
    cx: column * DOT_PITCH,
    cy: row * DOT_PITCH,
    r: 2.6 - 0.38 * distance,
    fill: DOT_COLORS[Math.floor(distance)] ?? colors.judged,
  };
});

/** This kind of device, with its front overlapping its back. */
export function DevicePortrait() {
  const { info } = useServices().device;
  const capabilities = useAppSelector(state => state.status.deviceProfile?.capabilities);
  const { width, height, front, back } = getDeviceShapes({
    ...info,
    capabilities: capabilities ?? {},
  });
  return (
    <View aria-hidden>
      <Svg width={BACK_VISIBLE_WIDTH + width + STROKE_MARGIN} height={height + 2 * STROKE_MARGIN}>
        <DeviceSide shapes={back} x={STROKE_MARGIN} y={STROKE_MARGIN} />
        <DeviceSide shapes={front} x={BACK_VISIBLE_WIDTH} y={STROKE_MARGIN} />
        <G transform={`translate(${BACK_VISIBLE_WIDTH + width / 2} ${height / 2 + 3})`}>
          {DOTS.map((dot, index) => (
            <Circle key={index} {...dot} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
