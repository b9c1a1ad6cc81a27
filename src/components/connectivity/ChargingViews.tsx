import { useTranslation } from 'react-i18next';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import type { ChargingInput, ChargingProgress } from '@/diagnostics/connectivity/chargingSteps';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors, fonts } from '@/theme';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { DeviceOutline } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { CountdownRing } from '../runner/CountdownRing';
import { Hint } from '../runner/Hint';
import type { StepViewProps } from '../runner/stepPresentation';

type ChargingProps = StepViewProps<ChargingProgress, ChargingInput>;

const CHARGE_HEIGHT = 54;

/** How far below the port the plug waits, as a percentage of the stage. */
const PLUG_TRAVEL_PERCENT = 7;

const CONNECTION_COLORS = { none: colors.warning, other: colors.border, requested: colors.accent };

interface BatteryGaugeProps {
  level: number | null;
  isPowered: boolean;
}

function BatteryGauge({ level, isPowered }: BatteryGaugeProps) {
  const { t } = useTranslation();
  const height = CHARGE_HEIGHT * (level ?? 0);
  return (
    <>
      <Rect
        transform="translate(-19 -44)"
        width={38}
        height={62}
        rx={8}
        stroke={colors.textSecondary}
      />
      <Path d="M-6-49h12" stroke={colors.textSecondary} strokeWidth={3} />
      <Rect
        transform={`translate(-15 ${14 - height})`}
        width={30}
        height={height}
        rx={4}
        fill={isPowered ? colors.accent : colors.borderStrong}
      />
      {isPowered && (
        <Path
          d="M3-22l-11 18h7l-2 13l11-18h-7z"
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
      {level !== null && (
        <Text
          dy={46}
          textAnchor="middle"
          fontFamily={fonts.figure}
          fontSize={20}
          fill={colors.text}
        >
          {t('connectivity.charging.level', { percent: Math.round(100 * level) })}
        </Text>
      )}
    </>
  );
}

export function ChargingView({ state, progress }: ChargingProps) {
  const { t } = useTranslation();
  const charger = state.step.id === 'cable' ? 'cable' : 'wireless';
  const { connection = 'none', isConfirmed = false, heldFraction = 0 } = progress ?? {};
  const isPowered = connection === 'requested';
  const chargerColor = CONNECTION_COLORS[connection];
  const insertion = useAnimatedFraction(Number(connection !== 'none' || isConfirmed));
  const plugStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${PLUG_TRAVEL_PERCENT * (1 - insertion.get())}%` }],
  }));
  const isMeasuring = state.phase.kind === 'measuring';
  const badge = isPowered ? (
    <ProgressRing size={44} fraction={heldFraction}>
      <Icon name="flash" size={18} color="accent" />
    </ProgressRing>
  ) : (
    isConfirmed && <CountdownRing state={state} />
  );

  return (
    <>
      <DrawingStage label={t('connectivity.charging.drawing')} badge={isMeasuring && badge}>
        {charger === 'cable' ? (
          <DrawingLayer key="plug" style={plugStyle}>
            <Rect
              transform="translate(-6 53)"
              width={12}
              height={12}
              rx={2}
              fill={colors.textSecondary}
            />
            <Rect transform="translate(-10 63)" width={20} height={22} rx={5} fill={chargerColor} />
            <Path d="M0 85v14" stroke={chargerColor} strokeWidth={5} />
          </DrawingLayer>
        ) : (
          <DrawingLayer key="pad">
            <Circle
              r={104}
              fill={isPowered ? colors.accentSoft : colors.card}
              stroke={chargerColor}
              strokeWidth={3}
            />
            <Circle r={90} stroke={colors.border} strokeWidth={1} />
            <Circle r={64} stroke={chargerColor} strokeDasharray={[0.1, 7]} />
          </DrawingLayer>
        )}
        <DrawingLayer>
          <G transform={`translate(0 ${charger === 'cable' ? -20 : 0}) scale(0.85)`}>
            <DeviceOutline />
            <BatteryGauge level={progress?.batteryLevel ?? null} isPowered={isPowered} />
          </G>
        </DrawingLayer>
      </DrawingStage>
      {isMeasuring && (
        <Hint
          icon={isPowered ? 'flash' : 'flash-off-outline'}
          color={isPowered ? 'accent' : 'warning'}
          text={t(`connectivity.charging.connections.${connection}`)}
        />
      )}
    </>
  );
}

export function ChargingActions({ state, progress, sendTap }: ChargingProps) {
  const { t } = useTranslation();
  const { platform } = useServices().device.info;
  if (progress === null) return null;
  const charger = state.step.id === 'cable' ? 'cable' : 'wireless';
  return (
    <>
      <Button
        label={t(`connectivity.charging.${charger}.connected`)}
        isDisabled={progress.isConfirmed || progress.connection === 'other'}
        onPress={() => sendTap('connected')}
      />
      <Button
        variant="link"
        label={t(`connectivity.charging.${charger}.noCharger`)}
        onPress={() => sendTap('noCharger')}
      />
      {charger === 'wireless' && platform === 'android' && (
        <Button
          variant="link"
          label={t('connectivity.charging.noCoil')}
          onPress={() => sendTap('noCoil')}
        />
      )}
    </>
  );
}
