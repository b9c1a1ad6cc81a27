import type { LoopbackRecording, LoopbackRequest } from '@/services/audio/audioServices';
import type { Services } from '@/services/services';
import { raceWithAbort } from '@/utils/async';

import { detectTone, RECORDING_DURATION_MS, TONE_DELAY_MS } from './detectTone';
import { isRoomTooLoud } from './levels';
import { runAtVolume } from './runAtVolume';
import type { AudioPart, Pair, Trial } from './trials';

/** Well above room noise at every microphone, and below the level where speakers distort. */
const LOUDSPEAKER_VOLUME = 0.7;
const EARPIECE_VOLUME = 0.7;

/** Do Not Disturb can refuse the volume change. */
const MIN_AUDIBLE_VOLUME = 0.1;

const CANCEL_GRACE_MS = 1000;

/** Why a recording says nothing about any built-in part. */
export type RecordingProblem = 'interrupted' | 'audio_accessory_connected';

export function runAtTestVolume<Result>(services: Services, task: () => Promise<Result>) {
  const runOnBothStreams = () => runAtVolume(services.callVolume, EARPIECE_VOLUME, task);
  const hasCallVolume = services.device.info.platform === 'android';
  return runAtVolume(services.volume, LOUDSPEAKER_VOLUME, hasCallVolume ? runOnBothStreams : task);
}

export async function recordBuiltInAudio(
  { audioLoopback, lifecycle }: Services,
  request: LoopbackRequest,
  signal: AbortSignal
): Promise<LoopbackRecording | RecordingProblem> {
  if (signal.aborted) return 'interrupted';
  signal.addEventListener('abort', audioLoopback.cancelRecording);
  try {
    const recording = await raceWithAbort(
      audioLoopback.recordAudio(request),
      signal,
      CANCEL_GRACE_MS
    );
    if (recording === null || !lifecycle.isForeground()) return 'interrupted';
    const devices = recording.routes.flatMap(({ input, output }) => [input, output]);
    return devices.includes('external') ? 'audio_accessory_connected' : recording;
  } finally {
    signal.removeEventListener('abort', audioLoopback.cancelRecording);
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

export async function runTrial(
  services: Services,
  { source, microphone }: Pair,
  signal: AbortSignal
): Promise<Trial | RecordingProblem> {
  const request: LoopbackRequest = {
    microphoneId: microphone.id,
    speaker: source === 'earpiece' ? 'earpiece' : 'loudspeaker',
    toneChannel: source === 'earpiece' ? 'both' : source,
    toneDelayMs: TONE_DELAY_MS,
    durationMs: RECORDING_DURATION_MS,
  };
  const recording = await recordBuiltInAudio(services, request, signal);
  if (typeof recording === 'string') return recording;

  const verifiedParts: AudioPart[] = [];
  if (isRouteVerified(recording, 'output', request.speaker)) verifiedParts.push(source);
  if (isRouteVerified(recording, 'input', microphone.id)) verifiedParts.push(microphone);
  const isMuted = recording.outputVolume < MIN_AUDIBLE_VOLUME;
  const analysis = detectTone(recording);
  const isTooLoud = !analysis.isDetected && isRoomTooLoud(recording);
  return { source, microphone, verifiedParts, isMuted, isRoomTooLoud: isTooLoud, analysis };
}
