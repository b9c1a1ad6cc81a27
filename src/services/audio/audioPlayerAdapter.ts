import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import SoundPlayer from 'react-native-sound-player';

import { observeUntil } from '@/utils/async';
import { convertSubscription } from '@/utils/convertSubscription';
import type { Subscribe } from '@/utils/emitter';

import { getToneName, type AudioPlayerService, type Speaker } from './audioServices';
import { encodeWav } from './encodeWav';

/** iOS reaches the earpiece only in a category that allows recording. */
function selectSpeaker(speaker: Speaker): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: speaker === 'earpiece',
    shouldRouteThroughEarpiece: speaker === 'earpiece',
  });
}

async function playFile(uri: string, signal: AbortSignal): Promise<void> {
  // iOS sends volume events only while the audio session is active.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  const startPlayback: Subscribe<AudioStatus> = listener => {
    const subscription = player.addListener('playbackStatusUpdate', listener);
    player.play();
    return convertSubscription(subscription);
  };
  try {
    await observeUntil(startPlayback, signal, ({ error, didJustFinish }) => {
      if (error != null) throw new Error(`playback of the recording failed: ${error}`);
      return didJustFinish;
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

export const audioPlayerAdapter: AudioPlayerService = {
  playTone: async (channel, signal) => {
    const startPlayback: Subscribe<boolean> = listener => {
      const subscriptions = [
        SoundPlayer.addEventListener('FinishedPlaying', () => listener(true)),
        SoundPlayer.addEventListener('OnSetupError', () => listener(false)),
      ];
      // Unlike playAsset, this selects the iOS playback category, which ignores the silent switch.
      SoundPlayer.playSoundFile(getToneName(channel), 'wav');
      return () => {
        SoundPlayer.stop();
        for (const subscription of subscriptions) subscription.remove();
      };
    };
    const hasPlayed = await observeUntil(startPlayback, signal, () => true);
    if (hasPlayed === false) throw new Error(`${getToneName(channel)}.wav could not be loaded`);
  },

  playRecording: async ({ samples, sampleRateHz }, speaker, signal) => {
    const file = new File(Paths.cache, 'microphone-test.wav');
    // Android plays on the loudspeaker by default, and selecting it leaves the speakerphone on.
    const needsSelection = Platform.OS === 'ios' || speaker === 'earpiece';
    try {
      file.write(encodeWav(samples, sampleRateHz));
      if (needsSelection) await selectSpeaker(speaker);
      await playFile(file.uri, signal);
    } finally {
      if (file.exists) file.delete();
      if (needsSelection) await selectSpeaker('loudspeaker');
    }
  },
};
