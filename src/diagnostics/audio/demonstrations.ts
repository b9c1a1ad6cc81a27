import type { Services } from '@/services/services';

import { DemonstrationBlockedError } from '../runner/verdict';

import { hasAccessory } from './accessories';
import type { UpdateProgress } from './loopbackProgress';
import type { Microphone } from './microphones';
import { isRouteVerified, recordBuiltInAudio, runAtTestVolume, runTrial } from './recording';
import { findBestAnalysis, isProven, type AudioPart, type ToneSource, type Trial } from './trials';

const VOICE_DURATION_MS = 4000;

export interface DemonstrationContext {
  services: Services;
  trials: readonly Trial[];
  updateProgress: UpdateProgress;
}

/** The sound player cannot select the earpiece, so that tone repeats an earlier trial. */
async function playSource(context: DemonstrationContext, source: ToneSource, signal: AbortSignal) {
  const { services, trials, updateProgress } = context;
  updateProgress({ activity: { kind: 'tone', source } });
  if (source !== 'earpiece') return services.audioPlayer.playTone(source, signal);

  const pair = trials.find(trial => trial.source === source);
  const trial = pair === undefined ? 'interrupted' : await runTrial(services, pair, signal);
  if (typeof trial === 'string') throw new DemonstrationBlockedError(trial);
  if (!trial.verifiedParts.includes(source)) {
    throw new DemonstrationBlockedError('speaker_not_selected');
  }
}

/** Records speech, which survives the noise suppression that can remove a steady tone. */
async function playBackVoice(
  { services, trials, updateProgress }: DemonstrationContext,
  { id, testKey }: Microphone,
  signal: AbortSignal
) {
  updateProgress({ activity: { kind: 'voice', microphoneKey: testKey } });
  const recording = await recordBuiltInAudio(
    services,
    {
      microphoneId: id,
      speaker: 'loudspeaker',
      toneChannel: null,
      toneDelayMs: 0,
      durationMs: VOICE_DURATION_MS,
    },
    signal
  );
  if (typeof recording === 'string') throw new DemonstrationBlockedError(recording);
  if (!isRouteVerified(recording, 'input', id)) {
    throw new DemonstrationBlockedError('microphone_not_selected');
  }

  const sources: ToneSource[] = ['right', 'left', 'earpiece'];
  const source = sources.find(candidate => isProven(trials, candidate)) ?? 'right';
  updateProgress({ activity: { kind: 'playback', source } });
  const speaker = source === 'earpiece' ? 'earpiece' : 'loudspeaker';
  await services.audioPlayer.playRecording(recording, speaker, signal);
}

/** Lets the user hear each of `parts` in turn. Rejects when the system used another part. */
export function demonstrateParts(
  context: DemonstrationContext,
  parts: readonly AudioPart[],
  signal: AbortSignal
): Promise<void> {
  return runAtTestVolume(context.services, async () => {
    for (const part of parts) {
      context.updateProgress({ analysis: findBestAnalysis(context.trials, part) });
      await (typeof part === 'string'
        ? playSource(context, part, signal)
        : playBackVoice(context, part, signal));
      if (signal.aborted) return;
      if (await hasAccessory(context.services.audioLoopback)) {
        throw new DemonstrationBlockedError('audio_accessory_connected');
      }
    }
  }).finally(() => context.updateProgress({ activity: { kind: 'idle' } }));
}
