import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useServices } from '@/contexts/RuntimeContext';
import type { BiometricsInput, BiometricsProgress } from '@/diagnostics/sensors/biometricsStep';
import { colors } from '@/theme';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { PulseRing } from '../drawing/PulseRing';
import { SettingsButton } from '../runner/SettingsButton';
import type { StepViewProps } from '../runner/stepPresentation';

type BiometricsProps = StepViewProps<BiometricsProgress, BiometricsInput>;

const CORNERS_PATH =
  'M-70-38v-14q0-18 18-18h14M38-70h14q18 0 18 18v14M70 38v14q0 18-18 18h-14M-38 70h-14q-18 0-18-18v-14';
const FACE_PATH = [
  'M0-50c24 0 38 18 38 44c0 30-18 56-38 56s-38-26-38-56c0-26 14-44 38-44z',
  'M-15-12v5M15-12v5',
  'M-12 22q12 9 24 0',
].join('');
const FINGERPRINT_PATH = [
  'M-26-40q26-16 52 0',
  'M-40-12c14-32 66-32 80 0',
  'M-32 28q-3-8-3-16c0-42 70-42 70 0v6',
  'M-14 44q-9-14-9-32c0-26 46-26 46 0q0 14 8 20',
  'M2 47q-13-14-13-35c0-11 22-11 22 0q0 20 10 30',
  'M0 15q0 13 6 23',
].join('');

export function BiometricsView({ state, progress }: BiometricsProps) {
  const { t } = useTranslation();
  if (progress === null) return null;
  const { kind, stage } = progress;
  const isMatched = stage !== 'scanning';
  const isFace = kind === 'face' || kind === 'iris';
  return (
    <DrawingStage label={t('sensors.biometrics.drawing')}>
      {!isMatched && state.phase.kind === 'measuring' && <PulseRing radius={116} color="accent" />}
      <DrawingLayer>
        <Path
          d={CORNERS_PATH}
          stroke={isMatched ? colors.accent : colors.borderStrong}
          strokeWidth={4}
        />
        <Path
          d={isFace ? FACE_PATH : FINGERPRINT_PATH}
          stroke={isMatched ? colors.accent : colors.text}
          strokeWidth={4}
        />
      </DrawingLayer>
    </DrawingStage>
  );
}

export function BiometricsActions({ progress, sendTap }: BiometricsProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  if (progress?.stage !== 'reminder') return null;
  return (
    <ActionPanel
      icon="shield-checkmark"
      title={t('sensors.biometrics.reminder.title')}
      message={t('sensors.biometrics.reminder.message')}
    >
      <WrappingRow>
        <SettingsButton variant="answer" openSettings={() => openSystemSettings('security')} />
        <Button label={t('common.continue')} onPress={() => sendTap('dismissReminder')} />
      </WrappingRow>
    </ActionPanel>
  );
}
