import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import type { LoopbackActivity } from '@/diagnostics/audio/loopbackProgress';
import { colors } from '@/theme';

import { DeviceOutline, getDeviceShape } from '../drawing/DeviceOutline';
import { DrawingLayer, LAYER_SIZE } from '../drawing/DrawingLayer';
import { PulseRing } from '../drawing/PulseRing';

const SOURCE_POSITIONS = {
  left: { x: -23, y: 74 },
  right: { x: 23, y: 74 },
  earpiece: { x: 0, y: -83 },
};
const MICROPHONE_POSITIONS = {
  microphone_bottom: { x: 0, y: 74 },
  microphone_front: { x: 26, y: -79 },
  microphone_back: { x: 26, y: -52 },
  microphone_extra: { x: -26, y: 0 },
};

interface SoundPathDrawingProps {
  activity: LoopbackActivity;
  height: number;
}

/** The device, with the speaker and the microphone in use marked. */
export function SoundPathDrawing({ activity, height }: SoundPathDrawingProps) {
  const { halfWidth } = getDeviceShape(useServices().device.info);
  const source = 'source' in activity ? SOURCE_POSITIONS[activity.source] : null;
  const microphone =
    'microphoneKey' in activity ? MICROPHONE_POSITIONS[activity.microphoneKey] : null;
  // A layer is square. The negative margin gives back the space on both sides of the device.
  const marginHorizontal = height * (halfWidth / LAYER_SIZE - 0.5);

  return (
    <View style={{ width: height, height, marginHorizontal }}>
      <DrawingLayer>
        <DeviceOutline />
        {Object.entries(SOURCE_POSITIONS).map(([name, position]) => (
          <Path
            key={name}
            d={`M${position.x - 7} ${position.y}h14`}
            stroke={position === source ? colors.accent : colors.borderStrong}
            strokeWidth={8}
          />
        ))}
        {microphone !== null && (
          <Circle cx={microphone.x} cy={microphone.y} r={6} fill={colors.warning} />
        )}
      </DrawingLayer>
      {source !== null && <PulseRing {...source} radius={44} color="accent" />}
      {microphone !== null && <PulseRing {...microphone} radius={28} />}
    </View>
  );
}
