import type { PcmAudio, Speaker } from '@/services/audio/audioServices';

import type { Evidence, Prompt } from '../runner/verdict';

import { hasAccessory } from './accessories';
import { hasVoice, measureNoiseDb } from './levels';
import type { LoopbackRun } from './loopbackProgress';
import type { Microphone } from './microphones';
import { createProblemPrompt } from './obstacles';
import {
  isRoomTooLoud,
  isRouteVerified,
  MAX_ROOM_NOISE_DB,
  recordBuiltInAudio,
  runAtTestVolume,
  runTrial,
} from './recording';
import { CHANNELS, isDetected, type ToneSource } from './trials';

/** Includes the time to read the instruction. */
const VOICE_DURATION_MS = 5000;

/** A system replaces a dead part with another, but some also ignore the choice of a working one. */
export function createUnselectedPrompt(
  reason: 'speaker_not_selected' | 'microphone_not_selected'
): Prompt {
  return { status: 'suspect', reason, isPartSpecific: true };
}

/**
 * Resolves to the prompt that replaces the question when the system used another speaker. The sound
 * player cannot select the earpiece, so that tone is played by a trial.
 */
async function playSource(run: LoopbackRun, source: ToneSource, signal: AbortSignal) {
  const {
    services,
    microphones: [microphone],
  } = run;
  run.updateProgress({ activity: { kind: 'tone', source } });
  if (source !== 'earpiece') {
    await runAtTestVolume(services, 'loudspeaker', () =>
      services.audioPlayer.playTone(source, signal)
    );
    const isRerouted = await hasAccessory(services.audioLoopback);
    return isRerouted
      ? createProblemPrompt(services, 'loudspeaker', 'audio_accessory_connected')
      : null;
  }
  const trial = microphone && (await runTrial(run, { source, microphone }, signal));
  if (typeof trial === 'string') return createProblemPrompt(services, source, trial);
  const isVerified = trial?.verifiedParts.includes(source) === true;
  return isVerified ? null : createUnselectedPrompt('speaker_not_selected');
}

export function createSpeakerQuestion(
  run: LoopbackRun,
  testKey: Speaker,
  evidence: Evidence
): Prompt {
  const playSources = async (signal: AbortSignal) => {
    for (const source of testKey === 'earpiece' ? [testKey] : CHANNELS) {
      const prompt = await playSource(run, source, signal);
      if (signal.aborted) return;
      if (prompt !== null) {
        run.reportVerdict(testKey, prompt);
        return;
      }
    }
  };
  const playStimulus = (signal: AbortSignal) =>
    playSources(signal).finally(() => run.updateProgress({ activity: { kind: 'idle' } }));
  return { ...evidence, status: 'question', playStimulus };
}

/** Resolves to a recording that holds a voice, or to the prompt that says why there is none. */
async function recordVoice(
  run: LoopbackRun,
  { id, testKey }: Microphone,
  { reason = 'no_voice', measured }: Evidence
): Promise<PcmAudio | Prompt> {
  const { services, updateProgress } = run;
  run.showInstruction('speak');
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

  if (typeof recording === 'string') return createProblemPrompt(services, testKey, recording);
  if (!isRouteVerified(recording, 'input', id))
    return createUnselectedPrompt('microphone_not_selected');
  if (hasVoice(recording)) return recording;
  const hasOwnNoise = run.trials.some(
    trial => trial.microphone.id === id && isRoomTooLoud(trial.analysis)
  );
  return measureNoiseDb(recording) > MAX_ROOM_NOISE_DB && !hasOwnNoise
    ? createProblemPrompt(services, testKey, 'room_too_loud')
    : { status: 'suspect', reason, measured };
}

/** A source that is known to work, since a silent playback would otherwise fail the microphone. */
function choosePlaybackSource(run: LoopbackRun): ToneSource | undefined {
  return run.sources.find(source => {
    const outcome = run.getResults()[source === 'earpiece' ? source : 'loudspeaker']?.outcome;
    return outcome === 'pass' || (outcome !== 'fail' && isDetected(run, source));
  });
}

/** Records speech, which survives the noise suppression that can remove a steady tone. */
export async function createMicrophonePrompt(
  run: LoopbackRun,
  microphones: readonly Microphone[],
  { reason, measured }: Evidence
): Promise<Prompt> {
  const { services, updateProgress } = run;
  // The voice recording supersedes a missed tone, but not a low level.
  const evidence = { reason: reason === 'microphone_weak' ? reason : undefined, measured };
  const recordings: PcmAudio[] = [];
  for (const microphone of microphones) {
    const outcome = await run.waitUntimed(recordVoice(run, microphone, evidence));
    if ('status' in outcome) return outcome;
    recordings.push(outcome);
  }

  const source = choosePlaybackSource(run);
  if (source === undefined) {
    return evidence.reason === undefined
      ? { status: 'blocked', reason: 'no_working_speaker', measured }
      : { status: 'suspect', reason: evidence.reason, measured };
  }
  const speaker = source === 'earpiece' ? 'earpiece' : 'loudspeaker';
  const playStimulus = (signal: AbortSignal) =>
    runAtTestVolume(services, speaker, async () => {
      updateProgress({ activity: { kind: 'playback', source } });
      for (const audio of recordings)
        await services.audioPlayer.playRecording(audio, speaker, signal);
    }).finally(() => updateProgress({ activity: { kind: 'idle' } }));
  return { ...evidence, status: 'question', playStimulus };
}
