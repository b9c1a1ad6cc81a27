import { GPS_LIMITS } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import type { GpsInput } from '@/diagnostics/connectivity/gpsStep';
import { type GpsReadings } from '@/diagnostics/connectivity/judgeGps';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import type { SatelliteStatus } from '@/services/connectivity/connectivityServices';
import { colors } from '@/theme';

import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { StatCard } from '../common/StatCard';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { GaugeRow } from '../drawing/GaugeRow';
import { PulseRing } from '../drawing/PulseRing';
import { CountdownRing } from '../runner/CountdownRing';
import type { StepViewProps } from '../runner/stepPresentation';

type GpsProps = StepViewProps<GpsReadings, GpsInput>;

const OUTER_RADIUS = 104;

/** The accuracy circle has a logarithmic scale, on which this error fills the outer ring. */
const FULL_SCALE_ERROR_M = 1000;

/** Spreads any number of satellites evenly without moving the earlier ones. */
const GOLDEN_ANGLE_DEG = 137.5;

function SatelliteRing({ visibleCount, usedCount }: SatelliteStatus) {
  return Array.from({ length: visibleCount }, (_, index) => (
    <Path
      key={index}
      d="M-2.5-3h5v6h-5zM-9-2h5v4h-5zM4-2h5v4h-5z"
      transform={`rotate(${index * GOLDEN_ANGLE_DEG}) translate(0 ${-OUTER_RADIUS})`}
      fill={index < usedCount ? colors.accent : colors.textSecondary}
    />
  ));
}

interface AccuracyCardProps {
  icon: IconName;
  label: string;
  errorM: number | null;
  maxErrorM: number;
}

function AccuracyCard({ icon, label, errorM, maxErrorM }: AccuracyCardProps) {
  const { t } = useTranslation();
  return (
    <StatCard
      icon={icon}
      label={label}
      value={
        errorM === null ? null : t('connectivity.gps.accuracyValue', { metres: Math.ceil(errorM) })
      }
      unit={t('connectivity.gps.metres')}
      fraction={maxErrorM / (errorM ?? Infinity)}
    />
  );
}

export function GpsView({ state, progress }: GpsProps) {
  const { t } = useTranslation();
  const { platform } = useServices().device.info;
  const errorM = progress?.fix?.horizontalAccuracyM ?? null;
  const satellites = progress?.satellites ?? { visibleCount: 0, usedCount: 0 };
  const isSearching = state.phase.kind === 'measuring';
  const scale = useAnimatedFraction(
    Math.log1p(errorM ?? FULL_SCALE_ERROR_M) / Math.log1p(FULL_SCALE_ERROR_M)
  );
  const accuracyStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <>
      <DrawingStage
        label={t('connectivity.gps.drawing')}
        badge={isSearching && <CountdownRing state={state} />}
      >
        <DrawingLayer>
          {[1, 2, 3].map(ringNumber => (
            <Circle
              key={ringNumber}
              r={(OUTER_RADIUS * ringNumber) / 3}
              stroke={colors.border}
              strokeWidth={1}
            />
          ))}
          <Path d="M-104 0h208M0-104v208" stroke={colors.divider} strokeWidth={1} />
          <SatelliteRing {...satellites} />
          {errorM !== null && <Circle r={4} fill={colors.warning} />}
        </DrawingLayer>
        {errorM !== null && (
          <DrawingLayer style={accuracyStyle}>
            <Circle
              r={OUTER_RADIUS}
              fill={colors.warning}
              fillOpacity={0.14}
              stroke={colors.warning}
            />
          </DrawingLayer>
        )}
        {isSearching && <PulseRing radius={OUTER_RADIUS} color="borderStrong" />}
      </DrawingStage>
      <GaugeRow state={state}>
        <AccuracyCard
          icon="locate-outline"
          label={t('connectivity.gps.accuracy')}
          errorM={errorM}
          maxErrorM={GPS_LIMITS.maxHorizontalErrorM}
        />
        {platform === 'android' ? (
          <StatCard
            icon="planet-outline"
            label={t('connectivity.gps.satellites')}
            value={satellites.usedCount}
            unit={t('connectivity.gps.satellitesHeard', { visibleCount: satellites.visibleCount })}
            fraction={satellites.usedCount / GPS_LIMITS.minSatelliteCount}
          />
        ) : (
          <AccuracyCard
            icon="swap-vertical-outline"
            label={t('connectivity.gps.altitudeAccuracy')}
            errorM={progress?.fix?.verticalAccuracyM ?? null}
            maxErrorM={GPS_LIMITS.maxVerticalErrorM}
          />
        )}
      </GaugeRow>
    </>
  );
}

export function GpsActions({ sendTap }: GpsProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('connectivity.gps.indoors')}
      onPress={() => sendTap('indoors')}
    />
  );
}
