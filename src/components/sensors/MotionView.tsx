import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';

import { MEASUREMENT_DURATION_MS } from '@/diagnostics/sensors/motion/MotionJudge';
import { MOTION_SENSORS } from '@/diagnostics/sensors/motion/motionSamples';
import type { MotionProgress } from '@/diagnostics/sensors/motion/motionStep';
import { colors, durationsMs } from '@/theme';
import { computeMean } from '@/utils/math';

import { DeviceOutline } from '../drawing/DeviceOutline';
import { DrawingLayer, LAYER_SIZE } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import type { StepViewProps } from '../runner/stepPresentation';

import { AxisGauges } from './AxisGauges';

const FIGURE_HALF_WIDTH = 108;
const FIGURE_HALF_HEIGHT = 48;
const SEGMENT_COUNT = 96;
const MAX_TILT_DEG = 50;
const TILT_TIMING = { duration: durationsMs.fast, easing: Easing.linear };

/** `fraction` runs from 0 to 1 along the figure, which starts at its centre. */
function getFigurePoint(fraction: number) {
  'worklet';
  const angleRad = 2 * Math.PI * fraction;
  return {
    x: FIGURE_HALF_WIDTH * Math.sin(angleRad),
    y: -FIGURE_HALF_HEIGHT * Math.sin(2 * angleRad),
  };
}

function createFigurePath(endFraction: number): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const { x, y } = getFigurePoint((endFraction * index) / SEGMENT_COUNT);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const FIGURE_PATH = createFigurePath(1);

/** A dot that goes round the figure at the speed that the test needs. */
function PaceDot() {
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(
      withRepeat(withTiming(1, { duration: MEASUREMENT_DURATION_MS, easing: Easing.linear }), -1)
    );
  }, [fraction]);
  const style = useAnimatedStyle(() => {
    const { x, y } = getFigurePoint(fraction.get());
    return {
      transform: [
        { translateX: `${(100 * x) / LAYER_SIZE}%` },
        { translateY: `${(100 * y) / LAYER_SIZE}%` },
      ],
    };
  });
  return (
    <DrawingLayer style={style}>
      <Circle r={13} fill={colors.warning} opacity={0.25} />
      <Circle r={7} fill={colors.warning} />
    </DrawingLayer>
  );
}

function convertToTiltDeg(componentG = 0): number {
  return Math.round(MAX_TILT_DEG * Math.max(-1, Math.min(1, componentG)));
}

function TiltingDevice({ upward }: Pick<MotionProgress, 'upward'>) {
  const pitchDeg = -convertToTiltDeg(upward?.y);
  const rollDeg = -convertToTiltDeg(upward?.x);
  const style = useAnimatedStyle(() => ({
    transform: [
      { perspective: 400 },
      { rotateX: withTiming(`${pitchDeg}deg`, TILT_TIMING) },
      { rotateY: withTiming(`${rollDeg}deg`, TILT_TIMING) },
    ],
  }));
  return (
    <DrawingLayer style={style}>
      <G transform="scale(0.48)">
        <DeviceOutline />
      </G>
    </DrawingLayer>
  );
}

export function MotionView({ state, progress }: StepViewProps<MotionProgress>) {
  const { t } = useTranslation();
  const sensors = MOTION_SENSORS.filter(sensor => state.stepTestKeys.includes(sensor));
  const totalFraction = computeMean(
    sensors.flatMap(sensor => progress?.spanFractions[sensor] ?? 0)
  );
  return (
    <>
      <DrawingStage label={t('sensors.motion.drawing')}>
        <DrawingLayer>
          <Path d={FIGURE_PATH} stroke={colors.track} strokeWidth={5} />
          <Path d={createFigurePath(totalFraction)} stroke={colors.accent} strokeWidth={5} />
        </DrawingLayer>
        {state.phase.kind === 'measuring' && <PaceDot />}
        {/* Its own container keeps the tilted layer from cutting through its siblings on iOS. */}
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <TiltingDevice upward={progress?.upward ?? null} />
        </View>
      </DrawingStage>
      <AxisGauges state={state} sensors={sensors} spanFractions={progress?.spanFractions} />
    </>
  );
}
