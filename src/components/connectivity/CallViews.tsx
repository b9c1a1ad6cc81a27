import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import type { CallInput, CallProgress } from '@/diagnostics/connectivity/callStep';
import { colors } from '@/theme';

import { Button } from '../common/Button';
import { DeviceOutline } from '../drawing/DeviceOutline';
import { DrawingLayer } from '../drawing/DrawingLayer';
import { DrawingStage } from '../drawing/DrawingStage';
import { PulseRing } from '../drawing/PulseRing';
import { AnswerButtons } from '../runner/AnswerButtons';
import type { StepViewProps } from '../runner/stepPresentation';

import { PhoneNumberField } from './PhoneNumberField';

type CallProps = StepViewProps<CallProgress, CallInput>;

const HANDSET_PATH = 'M-11-13l6-1l4 9l-4 3q3 6 8 8l3-4l9 4l-1 6q-2 4-9 2q-15-5-19-19q-1-6 3-8z';
const MAST_TOP = { x: 68, y: -30 };
const MAST_PATH = 'M46 72L68-22L90 72M60 14h16l-23 28h30L46 72';
const MAST_WAVES_PATH = 'M56-41q-8 11 0 22M47-49q-14 19 0 38M80-41q8 11 0 22M89-49q14 19 0 38';

export function CallView({ state, progress }: CallProps) {
  const { t } = useTranslation();
  const isMeasuring = state.phase.kind === 'measuring';
  const isPlaced = progress?.stage === 'question';
  const signalColor = isPlaced ? colors.accent : colors.borderStrong;
  return (
    <DrawingStage label={t('connectivity.call.drawing')}>
      <DrawingLayer>
        <G transform="translate(-64 0) scale(0.76)">
          <DeviceOutline />
          <Circle r={26} fill={colors.accent} />
          <Path d={HANDSET_PATH} fill={colors.onAccent} />
        </G>
        <Path
          d="M-19-12q22-20 48-19"
          stroke={signalColor}
          strokeWidth={3}
          strokeDasharray={[0.1, 8]}
        />
        <Path d={MAST_PATH} stroke={colors.textSecondary} />
        <Path d={MAST_WAVES_PATH} stroke={signalColor} />
        <Circle cx={MAST_TOP.x} cy={MAST_TOP.y} r={5} fill={signalColor} />
      </DrawingLayer>
      {isMeasuring && isPlaced && <PulseRing {...MAST_TOP} radius={46} color="accent" />}
    </DrawingStage>
  );
}

export function CallActions({ progress, sendInput, sendTap }: CallProps) {
  const { t } = useTranslation();
  if (progress === null) return null;
  if (progress.stage === 'dial') {
    return (
      <>
        {/* The footer stays above the keyboard, so the field is here and not in the view. */}
        <PhoneNumberField
          {...progress}
          onChange={phoneNumber => sendInput({ type: 'edit', phoneNumber })}
        />
        <Button
          icon="call"
          label={t('connectivity.call.dial')}
          onPress={() => sendTap({ type: 'dial' })}
        />
        <Button
          variant="link"
          label={t('connectivity.call.noSim')}
          onPress={() => sendTap({ type: 'answer', answer: 'cannotTell' })}
        />
      </>
    );
  }
  return (
    <AnswerButtons
      passLabel={t('connectivity.call.pass')}
      failLabel={t('connectivity.call.fail')}
      cannotTellLabel={t('connectivity.call.noSim')}
      replayLabel={t('connectivity.call.redial')}
      onAnswer={answer =>
        sendTap(answer === 'replay' ? { type: 'redial' } : { type: 'answer', answer })
      }
    />
  );
}
