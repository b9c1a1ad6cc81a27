import type { TestKey } from '@probewise/core';

import type { PcmAudio } from '@/services/audio/audioServices';

import type { Evidence, Prompt } from '../runner/verdict';

import { hasAccessory } from './accessories';
import { hasVoice } from './levels';
import type { LoopbackRun } from './loopbackProgress';
import { createUnselectedPrompt, PROBLEM_PROMPTS } from './loopbackVerdict';
import type { Microphone } from './microphones';
import { isRouteVerified, recordBuiltInAudio, runAtTestVolume, runTrial } from './recording';
import { findBestAnalysis, isProven, type ToneSource } from './trials';

const VOICE_DURATION_MS = 4000;

/**
 * Resolves to the prompt that replaces the question when the system used another speaker. The sound
 * player cannot select the earpiece, so that tone repeats an earlier trial.
 */
async function playSource(run: LoopbackRun, source: ToneSource, signal: AbortSignal) {
  const { services, trials, updateProgress } = run;
  updateProgress({
    activity: { kind: 'tone', source },
    analysis: findBestAnalysis(trials, source),
  });
  if (source !== 'earpiece') {
    await services.audioPlayer.playTone(source, signal);
    const isRerouted = await hasAccessory(services.audioLoopback);
    return isRerouted ? PROBLEM_PROMPTS.audio_accessory_connected : null;
  }
  const pair = trials.find(trial => trial.source === source);
  const trial = pair === undefined ? 'interrupted' : await runTrial(services, pair, signal);
  if (typeof trial === 'string') return PROBLEM_PROMPTS[trial];
  return trial.verifiedParts.includes(source) ? null : createUnselectedPrompt(true);
}

export function createSpeakerQuestion(
  run: LoopbackRun,
  testKey: TestKey,
  sources: readonly ToneSource[],
  evidence: Evidence
): Prompt {
  const playSources = async (signal: AbortSignal) => {
    for (const source of sources) {
      const prompt = await playSource(run, source, signal);
      if (signal.aborted) return;
      if (prompt !== null) run.reportVerdict(testKey, prompt);
    }
  };
  const playStimulus = (signal: AbortSignal) =>
    runAtTestVolume(run.services, () => playSources(signal)).finally(() =>
      run.updateProgress({ activity: { kind: 'idle' } })
    );
  return { ...evidence, status: 'question', playStimulus };
}

/** Records speech, which survives the noise suppression that can remove a steady tone. */
export async function createMicrophonePrompt(
  run: LoopbackRun,
  microphones: readonly Microphone[],
  { measured }: Evidence
): Promise<Prompt> {
  const { services, trials, updateProgress } = run;
  const recordings: PcmAudio[] = [];
  run.showInstruction('speak');
  for (const { id, testKey } of microphones) {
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
      run.getTestSignal(testKey)
    ).finally(() => updateProgress({ activity: { kind: 'idle' } }));
    if (typeof recording === 'string') return PROBLEM_PROMPTS[recording];
    if (!isRouteVerified(recording, 'input', id)) return createUnselectedPrompt(false);
    if (!hasVoice(recording)) return { status: 'suspect', reason: 'no_voice', measured };
    recordings.push(recording);
  }

  const sources: ToneSource[] = ['right', 'left', 'earpiece'];
  const source = sources.find(candidate => isProven(trials, candidate)) ?? 'right';
  if (!isProven(trials, source) && run.getResults().loudspeaker?.outcome === 'fail') {
    return { status: 'blocked', reason: 'no_working_speaker', measured };
  }
  const speaker = source === 'earpiece' ? 'earpiece' : 'loudspeaker';
  const playStimulus = (signal: AbortSignal) =>
    runAtTestVolume(services, async () => {
      updateProgress({ activity: { kind: 'playback', source } });
      for (const audio of recordings)
        await services.audioPlayer.playRecording(audio, speaker, signal);
    }).finally(() => updateProgress({ activity: { kind: 'idle' } }));
  return { status: 'question', measured, playStimulus };
}
