import { convertSubscription } from '@/utils/convertSubscription';

import { AudioLoopback } from '../../../modules/audio-loopback';

import { getToneName, type AudioLoopbackService } from './audioServices';

export const audioLoopbackAdapter: AudioLoopbackService = {
  listMicrophones: async () =>
    (await AudioLoopback.listMicrophones()).map(({ id, location }) => ({
      id,
      location: location.toLowerCase(),
    })),
  hasEarpiece: () => AudioLoopback.hasEarpiece(),
  isMonoAudioEnabled: () => AudioLoopback.isMonoAudioEnabled(),
  listAccessories: () => AudioLoopback.listAccessories(),
  subscribeToAccessories: listener =>
    convertSubscription(
      AudioLoopback.addListener('onAccessoriesChange', ({ accessories }) => listener(accessories))
    ),
  selectRoute: (microphoneId, speaker) => AudioLoopback.selectRoute(microphoneId, speaker),
  restoreRoute: () => AudioLoopback.restoreRoute(),
  recordAudio: async ({ toneChannel, ...request }) => {
    const toneName = toneChannel === null ? null : getToneName(toneChannel);
    const recording = await AudioLoopback.recordAudio({ ...request, toneName });
    if (recording === null) return null;
    const { pcm, ...details } = recording;
    // The copy starts at offset 0, which an Int16Array needs for its alignment.
    return { ...details, samples: new Int16Array(pcm.slice().buffer) };
  },
  cancelRecording: () => AudioLoopback.cancelRecording(),
  wasRecordingSilenced: () => AudioLoopback.wasRecordingSilenced(),
};
