import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import { VIBRATION_PATTERN, type VibrationProgress } from '@/diagnostics/hardware/vibrationStep';
import { colors } from '@/theme';

import { DeviceOutline, getDeviceShape } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { Checklist } from '../runner/Checklist';
import type { StepViewProps } from '../runner/stepPresentation';

const SHAKE_DEG = 2;
const SHAKE_TIMING = { duration: 40 };
const BAR_SPACING = 14;
const BAR_HALF_HEIGHT_PER_SLOT = 12;
/** The waves on one side, from the edge of the device. */
const WAVES_PATH = 'M14-24q9 24 0 48M28-36q13 36 0 72M42-48q17 48 0 96';

export function VibrationView({ state, progress }: StepViewProps<VibrationProgress>) {
  const { t } = useTranslation();
  const { halfWidth } = getDeviceShape(useServices().device.info);
  const { isVibrating = false, startedPulseCount = 0 } = progress ?? {};
  const angleDeg = useSharedValue(0);
  useEffect(() => {
    const tiltTo = (degrees: number) => withTiming(degrees, SHAKE_TIMING);
    angleDeg.set(
      isVibrating
        ? withRepeat(withSequence(tiltTo(SHAKE_DEG), tiltTo(-SHAKE_DEG), tiltTo(0)), -1)
        : tiltTo(0)
    );
  }, [angleDeg, isVibrating]);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  return (
    <>
      <DrawingStage label={t('hardware.vibration.drawing')}>
        <DrawingLayer>
          {[0, 180].map(sideDeg => (
            <Path
              key={sideDeg}
              d={WAVES_PATH}
              transform={`rotate(${sideDeg}) translate(${halfWidth} 0)`}
              stroke={isVibrating ? colors.accent : colors.track}
              strokeWidth={3}
            />
          ))}
        </DrawingLayer>
        <DrawingLayer style={shakeStyle}>
          <DeviceOutline />
          {VIBRATION_PATTERN.map(({ pulseSlotCount }, index) => {
            const x = BAR_SPACING * (index - (VIBRATION_PATTERN.length - 1) / 2);
            return (
              <Line
                key={index}
                x1={x}
                x2={x}
                y1={-BAR_HALF_HEIGHT_PER_SLOT * pulseSlotCount}
                y2={BAR_HALF_HEIGHT_PER_SLOT * pulseSlotCount}
                strokeWidth={7}
                stroke={index < startedPulseCount ? colors.accent : colors.track}
              />
            );
          })}
        </DrawingLayer>
      </DrawingStage>
      <Checklist state={state} scope="stage" />
    </>
  );
}
