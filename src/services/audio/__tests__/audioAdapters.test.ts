import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import SoundPlayer from 'react-native-sound-player';
import { VolumeManager } from 'react-native-volume-manager';

import { AudioLoopback } from '../../../../modules/audio-loopback';
import { createAudioServices } from '../createAudioServices';

jest.mock('../../../../modules/audio-loopback', () => ({
  AudioLoopback: { listMicrophones: jest.fn(), recordAudio: jest.fn() },
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('react-native-sound-player', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  playSoundFile: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    addVolumeListener: jest.fn(),
    getVolume: jest.fn(),
    setActive: jest.fn(),
    setVolume: jest.fn(),
  },
}));

const { audioLoopback, audioPlayer, callVolume, volume } = createAudioServices();
const { signal } = new AbortController();

beforeEach(() => jest.clearAllMocks());

it('reads little-endian samples from an unaligned byte view', async () => {
  const pcm = Uint8Array.of(0xaa, 0x01, 0x00, 0x00, 0x80, 0xff, 0x7f).subarray(1);
  AudioLoopback.recordAudio.mockResolvedValue({ pcm });

  const { samples } = await audioLoopback.recordAudio({ toneChannel: 'left' });

  expect([...samples]).toEqual([1, -32768, 32767]);
});

it('lowercases the orientation that iOS reports', async () => {
  AudioLoopback.listMicrophones.mockResolvedValue([{ id: '1835216945', location: 'Bottom' }]);

  expect(await audioLoopback.listMicrophones()).toEqual([{ id: '1835216945', location: 'bottom' }]);
});

it('reads the call volume, not the media volume', async () => {
  VolumeManager.getVolume.mockResolvedValue({ volume: 0.2, music: 0.2, call: 0.8 });

  expect(await callVolume.getVolume()).toBe(0.8);
});

it('keeps the volume slider of iOS visible', async () => {
  await volume.setVolume(0.5);

  expect(VolumeManager.setVolume).toHaveBeenCalledWith(0.5, { showUI: true });
});

it('activates the audio session for volume events', () => {
  volume.subscribeToVolume(() => {});

  expect(VolumeManager.setActive).toHaveBeenCalledWith(true);
});

describe('playTone', () => {
  function emitPlayerEvent(eventName) {
    const [, listener] = SoundPlayer.addEventListener.mock.calls.find(
      ([name]) => name === eventName
    );
    listener({});
  }

  it('uses the call that plays while the silent switch is on', async () => {
    const playback = audioPlayer.playTone('left', signal);
    emitPlayerEvent('FinishedPlaying');
    await playback;

    expect(SoundPlayer.playSoundFile).toHaveBeenCalledWith('tone_left', 'wav');
  });

  it('rejects on a setup error', async () => {
    const playback = audioPlayer.playTone('right', signal);
    emitPlayerEvent('OnSetupError');

    await expect(playback).rejects.toThrow('tone_right.wav');
  });

  it('stops the sound on abort', async () => {
    const controller = new AbortController();
    const playback = audioPlayer.playTone('both', controller.signal);
    controller.abort();
    await playback;

    expect(SoundPlayer.stop).toHaveBeenCalled();
  });
});

describe('playRecording', () => {
  const file = { exists: true, write: jest.fn(), delete: jest.fn() };

  function playOnSpeaker(speaker, status) {
    File.mockReturnValue(file);
    const addListener = jest.fn(() => ({ remove: jest.fn() }));
    const emitStatus = () => addListener.mock.calls[0][1](status);
    createAudioPlayer.mockReturnValue({
      addListener,
      play: emitStatus,
      pause() {},
      remove() {},
      release() {},
    });
    const audio = { samples: new Int16Array(4), sampleRateHz: 48_000 };
    return audioPlayer.playRecording(audio, speaker, signal);
  }

  it('selects the earpiece in silent mode too, and then restores the route', async () => {
    await playOnSpeaker('earpiece', { didJustFinish: true, error: null });

    expect(setAudioModeAsync.mock.calls).toMatchObject([
      [{ playsInSilentMode: true, allowsRecording: true, shouldRouteThroughEarpiece: true }],
      [{ allowsRecording: false, shouldRouteThroughEarpiece: false }],
    ]);
  });

  it('leaves the Android speakerphone alone for the loudspeaker', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await playOnSpeaker('loudspeaker', { didJustFinish: true, error: null });
    platform.restore();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  it('deletes the recording when playback fails', async () => {
    await expect(playOnSpeaker('earpiece', { error: 'decoder' })).rejects.toThrow('decoder');

    expect(file.delete).toHaveBeenCalled();
  });
});
