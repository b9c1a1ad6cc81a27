import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import {
  BUTTON_TEST_KEYS,
  findFirstButton,
  type ButtonTestKey,
} from '@/diagnostics/hardware/buttonsStep';
import type { VolumeKeyProgress } from '@/diagnostics/hardware/watchVolumeKeys';
import type { DeviceInfo } from '@/services/device/deviceService';
import { colors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { DEVICE_HALF_HEIGHT, DeviceOutline, getDeviceShape } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { PulseRing } from '../drawing/PulseRing';
import { OUTCOME_ICONS } from '../results/icons';
import { ACTIVE_ICON } from '../runner/Checklist';
import { ChecklistCard } from '../runner/ChecklistCard';
import { hasPanel } from '../runner/hasPanel';
import type { StepViewProps } from '../runner/stepPresentation';

const BUTTON_SYMBOLS: Record<ButtonTestKey, string> = {
  button_volume_up: 'M-20-6h7l9-8v28l-9-8h-7zM6 0h14M13-7v14',
  button_volume_down: 'M-20-6h7l9-8v28l-9-8h-7zM6 0h14',
  button_power: 'M0-17v15M-9-11a15 15 0 1 0 18 0',
  button_mute: 'M-15 9h30l-4-6v-8a11 11 0 0 0-22 0v8zM-4 15h8',
  button_camera: 'M-18-8h9l3-5h12l3 5h9v22h-36zM-6 2a6 6 0 1 0 12 0a6 6 0 1 0-12 0',
};

/** `rotation` turns a button on the right edge to face outwards from its own edge. */
function getButtonLayout(device: DeviceInfo) {
  const { platform, isTablet } = device;
  const { halfWidth } = getDeviceShape(device);
  const leftEdge = { x: -halfWidth - 3, rotation: 180 };
  const rightEdge = { x: halfWidth + 3, rotation: 0 };
  const topEdge = { y: -DEVICE_HALF_HEIGHT - 3, rotation: -90 };

  const iphoneLayout = {
    button_mute: { ...leftEdge, y: -62, length: 7 },
    button_volume_up: { ...leftEdge, y: -40, length: 15 },
    button_volume_down: { ...leftEdge, y: -17, length: 15 },
    button_power: { ...rightEdge, y: -30, length: 26 },
    button_camera: { ...rightEdge, y: 40, length: 18 },
  };
  if (platform === 'ios' && !isTablet) return iphoneLayout;
  return {
    ...iphoneLayout,
    button_volume_up: { ...rightEdge, y: -58, length: 15 },
    button_volume_down: { ...rightEdge, y: -36, length: 15 },
    button_power:
      platform === 'ios'
        ? { ...topEdge, x: halfWidth - 22, length: 15 }
        : { ...rightEdge, y: -2, length: 15 },
  };
}

export function ButtonsView({ state, progress }: StepViewProps<VolumeKeyProgress>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const layout = getButtonLayout(useServices().device.info);
  // The highlight moves on at a press, while the key still has to prove that its events stop.
  const awaitedKeys =
    state.phase.kind === 'measuring'
      ? state.stepTestKeys.filter(
          key => !(key in state.results) && progress?.pressedKeys.includes(key) !== true
        )
      : [];
  const activeButton =
    findFirstButton(awaitedKeys) ?? findFirstButton(state.activeTestKeys) ?? 'button_power';
  const buttons = BUTTON_TEST_KEYS.filter(key => state.stepTestKeys.includes(key)).map(key => {
    const outcome = state.results[key]?.outcome ?? 'pending';
    const isAwaited = key === activeButton && outcome === 'pending';
    const icon = isAwaited ? ACTIVE_ICON : OUTCOME_ICONS[outcome];
    return {
      key,
      outcome,
      isAwaited,
      icon,
      label: t(`hardware.buttons.${key}.label`),
      ...layout[key],
    };
  });
  const awaitedButton = buttons.find(({ isAwaited }) => isAwaited);

  return (
    <>
      <DrawingStage
        label={t('hardware.buttons.drawing', {
          button: t(`hardware.buttons.${activeButton}.label`),
        })}
      >
        <DrawingLayer>
          <DeviceOutline />
          <Path d={BUTTON_SYMBOLS[activeButton]} stroke={colors.text} strokeWidth={2.5} />
          {buttons.map(({ key, x, y, rotation, length, icon, isAwaited }) => (
            <G
              key={key}
              transform={`translate(${x} ${y}) rotate(${rotation})`}
              stroke={colors[icon.color]}
            >
              <Line y1={-length / 2} y2={length / 2} strokeWidth={isAwaited ? 5 : 3.5} />
              {isAwaited && <Path d="M19 0H8M13-5l-5 5l5 5" />}
            </G>
          ))}
        </DrawingLayer>
        {awaitedButton !== undefined && (
          <PulseRing x={awaitedButton.x} y={awaitedButton.y} radius={28} />
        )}
      </DrawingStage>
      {buttons.length > 1 && !hasPanel(state) && (
        <ChecklistCard>
          <View style={styles.grid}>
            {buttons.map(({ key, label, outcome, icon }) => (
              <View
                key={key}
                accessible
                aria-label={`${label}, ${tResult(`outcomes.${outcome}`)}`}
                style={styles.status}
              >
                <Icon {...icon} />
                <AppText>{label}</AppText>
              </View>
            ))}
          </View>
        </ChecklistCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  status: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
