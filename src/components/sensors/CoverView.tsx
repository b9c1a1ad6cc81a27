import { useTranslation } from 'react-i18next';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import { isLightCovered, type CoverProgress } from '@/diagnostics/sensors/coverStep';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors } from '@/theme';

import { StatCard } from '../common/StatCard';
import { FRONT_SENSOR_Y, DeviceOutline } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { GaugeRow } from '../drawing/GaugeRow';
import { PulseRing } from '../drawing/PulseRing';
import type { StepViewProps } from '../runner/stepPresentation';

/** A hand from the right, with its fingers over the top of the phone. */
const HAND_PATH =
  'M72-92q-16 0-30-10H-12a6 6 0 0 0 0 12H16H-28a6.5 6.5 0 0 0 0 13H14H-34a6.5 6.5 0 0 0 0 13H14H-26a6.5 6.5 0 0 0 0 13H24L6-39a7 7 0 0 0 7 12l30-13q16-12 29-14z';

/** How far the hand waits to the right, as a percentage of the stage. */
const HAND_TRAVEL_PERCENT = 19;

export function CoverView({ state, progress }: StepViewProps<CoverProgress>) {
  const { t } = useTranslation();
  const { platform } = useServices().device.info;
  const { proximity = null, light = null } = progress ?? {};
  const isNear = proximity?.isNear === true;
  const isCovered = isNear || (light !== null && isLightCovered(light.lux, light.maxLux));
  const coverage = useAnimatedFraction(isCovered ? 1 : 0);
  const handStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${HAND_TRAVEL_PERCENT * (1 - coverage.get())}%` }],
  }));

  return (
    <>
      <DrawingStage label={t('sensors.cover.drawing')}>
        <DrawingLayer>
          <DeviceOutline />
          <Circle cy={FRONT_SENSOR_Y} r={3} fill={colors.warning} />
        </DrawingLayer>
        {state.phase.kind === 'measuring' && !isCovered && (
          <PulseRing y={FRONT_SENSOR_Y} radius={28} />
        )}
        <DrawingLayer style={handStyle}>
          <Path
            d={HAND_PATH}
            fill={colors.surface}
            stroke={isCovered ? colors.accent : colors.textSecondary}
          />
        </DrawingLayer>
      </DrawingStage>
      <GaugeRow state={state}>
        {state.activeTestKeys.includes('proximity') && (
          <StatCard
            icon="hand-left-outline"
            label={t('sensors.cover.proximity')}
            value={proximity && t(isNear ? 'sensors.cover.near' : 'sensors.cover.far')}
            unit=""
            fraction={isNear ? 1 : 0}
          />
        )}
        {state.activeTestKeys.includes('ambient_light') && platform === 'android' && (
          <StatCard
            icon="sunny-outline"
            label={t('sensors.cover.light')}
            value={light && Math.round(light.lux)}
            unit={t('sensors.cover.lux')}
            fraction={light === null ? 0 : light.lux / Math.max(1, light.maxLux)}
          />
        )}
      </GaugeRow>
    </>
  );
}
