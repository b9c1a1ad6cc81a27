import { SENSOR_LIMITS } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';

import type { TurnProgress } from '@/diagnostics/sensors/turnStep';
import { colors, durationsMs } from '@/theme';

import { StatCard } from '../common/StatCard';
import { DeviceOutline } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { GaugeRow } from '../drawing/GaugeRow';
import type { StepViewProps } from '../runner/stepPresentation';

const RING_RADIUS = 108;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const DIAL_RADIUS = 97;
const DIAL_TIMING = { duration: durationsMs.fast, easing: Easing.linear };

function createTicksPath(tickCount: number, tickLength: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / tickCount;
    const formatPoint = (radius: number) =>
      `${(radius * Math.sin(angleRad)).toFixed(1)} ${(radius * Math.cos(angleRad)).toFixed(1)}`;
    return `M${formatPoint(DIAL_RADIUS)}L${formatPoint(DIAL_RADIUS - tickLength)}`;
  }).join('');
}

const MINOR_TICKS_PATH = createTicksPath(72, 6);
const MAJOR_TICKS_PATH = createTicksPath(12, 12);

export function TurnView({ state, progress }: StepViewProps<TurnProgress>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { yawDeg = 0, gyroscopeTurnDeg = 0, compassTurnDeg = 0 } = progress ?? {};
  const sensors = [
    { testKey: 'gyroscope', icon: 'sync-outline', turnDeg: gyroscopeTurnDeg },
    { testKey: 'compass', icon: 'compass-outline', turnDeg: compassTurnDeg },
  ] as const;
  const gauges = sensors
    .filter(({ testKey }) => state.stepTestKeys.includes(testKey))
    .map(sensor => {
      const hasPassed = state.results[sensor.testKey]?.outcome === 'pass';
      return {
        ...sensor,
        fraction: hasPassed ? 1 : Math.min(1, sensor.turnDeg / SENSOR_LIMITS.minTurnDeg),
      };
    });
  const totalFraction = gauges.reduce((sum, { fraction }) => sum + fraction, 0) / gauges.length;

  // The dial keeps its direction in the room. Without a gyroscope, the compass gives the angle.
  const dialDeg = gyroscopeTurnDeg > 0 ? yawDeg : compassTurnDeg;
  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${Math.round(dialDeg)}deg`, DIAL_TIMING) }],
  }));

  return (
    <>
      <DrawingStage label={t('sensors.turn.drawing')}>
        <DrawingLayer>
          <Circle r={RING_RADIUS} stroke={colors.track} strokeWidth={5} />
          <Circle
            r={RING_RADIUS}
            stroke={colors.accent}
            strokeWidth={5}
            strokeDasharray={[totalFraction * RING_LENGTH, RING_LENGTH]}
            transform="rotate(-90)"
          />
          <G transform="scale(0.52)">
            <DeviceOutline />
          </G>
        </DrawingLayer>
        <DrawingLayer style={dialStyle}>
          <Path d={MINOR_TICKS_PATH} stroke={colors.borderStrong} strokeWidth={1} />
          <Path d={MAJOR_TICKS_PATH} stroke={colors.text} />
          <Path d="M0-80l8 17l-8-4l-8 4z" fill={colors.warning} />
        </DrawingLayer>
      </DrawingStage>
      <GaugeRow state={state}>
        {gauges.map(({ testKey, icon, fraction }) => (
          <StatCard
            key={testKey}
            icon={icon}
            label={tResult(`tests.${testKey}.name`)}
            value={t('sensors.turn.angle', {
              degrees: Math.floor(fraction * SENSOR_LIMITS.minTurnDeg),
            })}
            unit={t('sensors.turn.target', { degrees: SENSOR_LIMITS.minTurnDeg })}
            fraction={fraction}
          />
        ))}
      </GaugeRow>
    </>
  );
}
