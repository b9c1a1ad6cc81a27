import type { Reason } from '@probewise/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  INITIAL_PROGRESS,
  type LoopbackActivity,
  type LoopbackProgress,
} from '@/diagnostics/audio/loopbackProgress';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Stage } from '../common/Stage';
import { Checklist } from '../runner/Checklist';
import type { StepViewProps } from '../runner/stepPresentation';

import { DefectStage, LevelStage } from './FindingStages';
import { SoundPathDrawing } from './SoundPathDrawing';

const LEVEL_REASONS: readonly (Reason | undefined)[] = [
  'speaker_weak',
  'microphone_weak',
  'channel_silent',
];
const CAPTION_HEIGHT = 36;

function useActivityCaption(activity: LoopbackActivity): string {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  switch (activity.kind) {
    case 'trial':
      return t('audio.loopback.trial', {
        source: t(`audio.loopback.sources.${activity.source}`),
        microphone: tResult(`tests.${activity.microphoneKey}.name`),
      });
    case 'tone':
      return t('audio.loopback.tone', { source: t(`audio.loopback.sources.${activity.source}`) });
    case 'voice':
      return t('audio.loopback.voice');
    case 'playback':
      return t(
        `audio.loopback.${activity.source === 'earpiece' ? 'earpiecePlayback' : 'playback'}`
      );
    default:
      return t('audio.loopback.idle');
  }
}

/** The caption is not announced, because a screen reader's voice would be recorded. */
function SoundPathStage({ activity, analysis }: LoopbackProgress) {
  const caption = useActivityCaption(activity);
  return (
    <Stage label={caption} minHeight={150}>
      {({ width, height }) => (
        <>
          <SoundPathDrawing
            activity={activity}
            analysis={activity.kind === 'voice' ? undefined : analysis}
            side={Math.min(width, height - CAPTION_HEIGHT)}
          />
          <View style={styles.caption}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {caption}
            </AppText>
          </View>
        </>
      )}
    </Stage>
  );
}

/** Under a prompt, the finding that `reason` names takes the place of the device. */
function LoopbackStage({ progress, reason }: { progress: LoopbackProgress; reason?: Reason }) {
  const { analysis, levels } = progress;
  if (analysis?.defect != null && reason === `speaker_${analysis.defect}`) {
    return <DefectStage analysis={analysis} defect={analysis.defect} />;
  }
  if (LEVEL_REASONS.includes(reason) && levels.length > 1) return <LevelStage levels={levels} />;
  return <SoundPathStage {...progress} />;
}

export function LoopbackView({ state, progress }: StepViewProps<LoopbackProgress>) {
  const reason = state.phase.kind === 'prompt' ? state.phase.prompt.reason : undefined;
  return (
    <>
      <LoopbackStage progress={progress ?? INITIAL_PROGRESS} reason={reason} />
      <Checklist state={state} scope="stage" />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { height: CAPTION_HEIGHT - spacing.sm, paddingHorizontal: spacing.sm },
});
