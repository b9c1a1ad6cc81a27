import type { TestKey } from '@probewise/core';

import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import type { AudioServices } from '@/services/audio/audioServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeVolume } from './createFakeVolume';
import { FakeAudioHardware } from './FakeAudioHardware';
import { FakeSoundPath, VOICE_RMS, type PlayedSound } from './FakeSoundPath';

/** A person calls a sound faint below this gain, 20 dB under a healthy driver at the test volume. */
const MIN_CLEAR_GAIN = 0.034;

function isClear(sound: PlayedSound | null | undefined): boolean {
  return sound != null && sound.gain >= MIN_CLEAR_GAIN && !sound.isDistorted;
}

function createLoopbackScript({ playedSounds }: FakeAudioHardware, soundPath: FakeSoundPath) {
  const listSounds = (testKey: TestKey | undefined) => {
    if (testKey === 'loudspeaker') return [playedSounds.left, playedSounds.right];
    return [testKey === 'earpiece' ? playedSounds.both : playedSounds.playback];
  };
  return defineUserScript(loopbackStep, {
    answerPrompt({ status, reason }, { testKeys: [testKey] }) {
      if (reason === 'channel_silent' && soundPath.balanceMutedChannel !== null) {
        // The person opens the setting that the prompt names, and centers it.
        soundPath.balanceMutedChannel = null;
        return 'retry';
      }
      if (status === 'suspect') return reason === 'interrupted' ? 'skip' : 'fail';
      if (soundPath.roomNoiseRms > VOICE_RMS) return 'cannotTell';
      const sounds = listSounds(testKey);
      const isAboutOrigin = reason === 'speaker_not_located' || reason === 'bottom_speaker_silent';
      const isYes = isAboutOrigin
        ? sounds.some(sound => isClear(sound) && sound?.driver === 'bottom')
        : sounds.every(isClear);
      return isYes ? 'pass' : 'fail';
    },
  });
}

export function createFakeAudio(phone: SimulatedPhone) {
  const volume = createFakeVolume(phone);
  const soundPath = new FakeSoundPath(phone);
  const hardware = new FakeAudioHardware(phone, soundPath, volume.state);
  const state = { isPlugSensed: true };

  const headphonesScript = defineUserScript(headphonesStep, {
    async performStep({ waitFor, tapButton }) {
      if (!phone.components.has('headphones')) return tapButton('noPort');
      if (phone.missingAccessories.has('headphones')) return tapButton('noHeadphones');
      await waitFor(USER_DURATIONS_MS.gesture);
      if (!state.isPlugSensed) return tapButton('pluggedIn');
      hardware.setAccessories(['wired']);
    },
    answerPrompt({ status }) {
      if (status === 'suspect') return 'fail';
      const sounds = [hardware.playedSounds.left, hardware.playedSounds.right];
      if (sounds.includes(null) || soundPath.balanceMutedChannel !== null) return 'cannotTell';
      return sounds.every(isClear) ? 'pass' : 'fail';
    },
  });

  const services: AudioServices = {
    volume: volume.service,
    callVolume: hardware.callVolumeService,
    audioLoopback: hardware.loopbackService,
    audioPlayer: hardware.playerService,
  };
  const userScripts = [createLoopbackScript(hardware, soundPath), headphonesScript];
  return { services, userScripts, volume, hardware, soundPath, state };
}
