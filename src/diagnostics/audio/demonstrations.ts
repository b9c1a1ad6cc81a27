import type { Services } from '@/services/services';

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
  if (source !== 'earpiece') {
    await services.audioPlayer.playTone(source, signal);
    return true;
  }
  const pair = trials.find(trial => trial.source === source);
  const trial = pair === undefined ? undefined : await runTrial(services, pair, signal);
  return typeof trial === 'object' && trial.verifiedParts.includes(source);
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
  if (typeof recording === 'string' || !isRouteVerified(recording, 'input', id)) return false;

  const sources: ToneSource[] = ['right', 'left', 'earpiece'];
  const source = sources.find(candidate => isProven(trials, candidate)) ?? 'right';
  updateProgress({ activity: { kind: 'playback', source } });
  const speaker = source === 'earpiece' ? 'earpiece' : 'loudspeaker';
  await services.audioPlayer.playRecording(recording, speaker, signal);
  return true;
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
      const isVerified = await (typeof part === 'string'
        ? playSource(context, part, signal)
        : playBackVoice(context, part, signal));
      if (signal.aborted) return;
      if (!isVerified) throw new Error(`audio route did not include ${JSON.stringify(part)}`);
    }
  }).finally(() => context.updateProgress({ activity: { kind: 'idle' } }));
}
