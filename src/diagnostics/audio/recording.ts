import type { LoopbackRecording, LoopbackRequest, Speaker } from '@/services/audio/audioServices';
import type { Services } from '@/services/services';
import { raceWithAbort } from '@/utils/async';

import { detectTone, type ToneAnalysis } from './detectTone';
import { RECORDING_DURATION_MS, TONE_DELAY_MS } from './envelope';
import type { Microphone } from './microphones';
import { runAtVolume } from './runAtVolume';
import type { AudioPart, Trial, TrialRequest } from './trials';

/** Well above room noise at every microphone, and below the level where speakers distort. */
const TEST_VOLUME = 0.7;
const LOW_VOLUME = 0.35;

/** Do Not Disturb can refuse the volume change. */
const MIN_AUDIBLE_VOLUME = 0.1;

/** In dB of full scale, about the level of a voice close to the device. */
export const MAX_ROOM_NOISE_DB = -26;

const CANCEL_GRACE_MS = 1000;

/** Why a recording says nothing about any built-in part. */
export type RecordingProblem =
  | 'interrupted'
  | 'audio_accessory_connected'
  | 'audio_muted'
  | 'microphone_muted'
  | 'room_too_loud';

export function runAtTestVolume<Result>(
  services: Services,
  speaker: Speaker,
  task: () => Promise<Result>,
  volume = TEST_VOLUME
) {
  const hasCallVolume = speaker === 'earpiece' && services.device.info.platform === 'android';
  return runAtVolume(hasCallVolume ? services.callVolume : services.volume, volume, task);
}

/** iOS keeps a volume for each route, so `volume` is set and restored while the route is selected. */
export async function recordBuiltInAudio(
  services: Services,
  request: LoopbackRequest,
  signal: AbortSignal,
  volume = TEST_VOLUME
): Promise<LoopbackRecording | RecordingProblem> {
  const { audioLoopback, lifecycle } = services;
  const recordAudio = async () =>
    signal.aborted
      ? null
      : raceWithAbort(audioLoopback.recordAudio(request), signal, CANCEL_GRACE_MS);
  if (signal.aborted) return 'interrupted';
  signal.addEventListener('abort', audioLoopback.cancelRecording);
  try {
    if (!(await audioLoopback.selectRoute(request.microphoneId, request.speaker)))
      return 'interrupted';
    const recording = await runAtTestVolume(services, request.speaker, recordAudio, volume);
    if (await audioLoopback.wasRecordingSilenced()) return 'microphone_muted';
    if (recording === null || !lifecycle.isForeground()) return 'interrupted';
    const devices = recording.routes.flatMap(({ input, output }) => [input, output]);
    return devices.includes('external') ? 'audio_accessory_connected' : recording;
  } finally {
    signal.removeEventListener('abort', audioLoopback.cancelRecording);
    await audioLoopback.restoreRoute();
  }
}

/** Whether `device` was at that end of the route throughout the recording. */
export function isRouteVerified(
  { routes }: LoopbackRecording,
  end: 'input' | 'output',
  device: string
): boolean {
  return routes.length > 0 && routes.every(route => route[end] === device);
}

/** Under noise that is louder than the tone, a buzz or a weak part would go unnoticed. */
export function isRoomTooLoud({ isDetected, levelDb, noiseDb }: ToneAnalysis): boolean {
  return noiseDb > MAX_ROOM_NOISE_DB && (!isDetected || noiseDb > levelDb);
}

export async function runTrial(
  { services, microphones }: { services: Services; microphones: readonly Microphone[] },
  { source, microphone, isLowVolume }: TrialRequest,
  signal: AbortSignal
): Promise<Trial | RecordingProblem> {
  const request: LoopbackRequest = {
    microphoneId: microphone.id,
    speaker: source === 'earpiece' ? 'earpiece' : 'loudspeaker',
    toneChannel: source === 'earpiece' ? 'both' : source,
    toneDelayMs: TONE_DELAY_MS,
    durationMs: RECORDING_DURATION_MS,
  };
  const volume = isLowVolume === true ? LOW_VOLUME : TEST_VOLUME;
  const recording = await recordBuiltInAudio(services, request, signal, volume);
  if (typeof recording === 'string') return recording;
  if (recording.outputVolume < MIN_AUDIBLE_VOLUME) return 'audio_muted';

  const isActive = ({ id }: Microphone) => recording.activeMicrophoneIds.includes(id);
  const isOtherActive = microphones.some(other => other !== microphone && isActive(other));
  const verifiedParts: AudioPart[] = [];
  if (isRouteVerified(recording, 'output', request.speaker)) verifiedParts.push(source);
  if (isRouteVerified(recording, 'input', microphone.id) && !isOtherActive)
    verifiedParts.push(microphone);
  return {
    source,
    microphone,
    isLowVolume,
    verifiedParts,
    isInputMixed: isOtherActive && isActive(microphone),
    isMonoRoute: recording.outputChannelCount === 1,
    analysis: detectTone(recording),
  };
}
