import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoopbackActivity, LoopbackProgress } from '@/diagnostics/audio/loopbackProgress';
import { maxFontScales, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Stage } from '../common/Stage';
import { Checklist } from '../runner/Checklist';
import type { StepViewProps } from '../runner/stepPresentation';

import { SoundPathDrawing } from './SoundPathDrawing';
import { SpectrumChart } from './SpectrumChart';

type LoopbackProps = StepViewProps<LoopbackProgress>;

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
export function LoopbackView({ state, progress }: LoopbackProps) {
  const { t } = useTranslation();
  const activity = progress?.activity ?? { kind: 'idle' };
  const caption = useActivityCaption(activity);
  // The latest recording of a blocked test came from another part.
  const analysis =
    state.phase.kind === 'prompt' && state.phase.prompt.status !== 'question'
      ? undefined
      : progress?.analysis;
  return (
    <>
      <Stage label={`${t('audio.loopback.spectrum')}. ${caption}`} minHeight={164}>
        {size => (
          <View style={[styles.content, size]}>
            <AppText
              variant="bodyStrong"
              color={activity.kind === 'voice' ? 'warning' : 'text'}
              maxFontSizeMultiplier={maxFontScales.confined}
            >
              {caption}
            </AppText>
            <View style={styles.drawings}>
              <SoundPathDrawing
                activity={activity}
                height={Math.min(0.55 * size.width, 0.66 * size.height)}
              />
              <SpectrumChart analysis={analysis} />
            </View>
          </View>
        )}
      </Stage>
      <Checklist state={state} scope="stage" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  drawings: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
