import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { LoopbackActivity } from '@/diagnostics/audio/loopbackProgress';
import { colors } from '@/theme';

import { SoundRipple } from './SoundRipple';

const WIDTH = 52;
const HEIGHT = 96;

const SOURCE_POSITIONS = {
  left: { x: 14, y: 86 },
  right: { x: 38, y: 86 },
  earpiece: { x: 26, y: 10 },
};

const MICROPHONE_POSITIONS = {
  microphone_bottom: { x: 26, y: 86 },
  microphone_front: { x: 39, y: 10 },
  microphone_back: { x: 39, y: 24 },
  microphone_extra: { x: 13, y: 48 },
};

interface SoundPathDrawingProps {
  activity: LoopbackActivity;
  width: number;
}

/** A phone outline that marks the speaker and the microphone in use. */
export function SoundPathDrawing({ activity, width }: SoundPathDrawingProps) {
  const source = 'source' in activity ? SOURCE_POSITIONS[activity.source] : null;
  const microphone =
    'microphoneKey' in activity ? MICROPHONE_POSITIONS[activity.microphoneKey] : null;
  const scale = width / WIDTH;
  return (
    <View>
      <Svg width={width} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          transform="translate(1 1)"
          width={WIDTH - 2}
          height={HEIGHT - 2}
          rx={11}
          fill={colors.card}
          stroke={colors.borderStrong}
          strokeWidth={2}
        />
        {Object.entries(SOURCE_POSITIONS).map(([name, position]) => (
          <Rect
            key={name}
            transform={`translate(${position.x - 6} ${position.y - 2})`}
            width={12}
            height={4}
            rx={2}
            fill={position === source ? colors.accent : colors.borderStrong}
          />
        ))}
        {microphone !== null && (
          <Circle cx={microphone.x} cy={microphone.y} r={3} fill={colors.warning} />
        )}
      </Svg>
      {source !== null && <SoundRipple {...source} radius={24} scale={scale} color="accent" />}
      {microphone !== null && (
        <SoundRipple {...microphone} radius={14} scale={scale} color="warning" isInward />
      )}
    </View>
  );
}
