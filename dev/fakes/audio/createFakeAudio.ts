import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import type { AudioServices } from '@/services/audio/audioServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeVolume } from './createFakeVolume';
import { FakeAudioHardware, NOISY_ROOM_RMS } from './FakeAudioHardware';

export function createFakeAudio(phone: SimulatedPhone) {
  const volume = createFakeVolume(phone);
  const hardware = new FakeAudioHardware(phone, volume.state);
  const { audibility } = hardware;
  const state = { isPlugSensed: true };
  const wereBothChannelsAudible = () => audibility.left === true && audibility.right === true;

  const loopbackScript = defineUserScript(loopbackStep, {
    answerPrompt({ status, reason }, { testKeys: [testKey] }) {
      if (status === 'suspect') return reason === 'interrupted' ? 'skip' : 'fail';
      if (hardware.roomNoiseRms >= NOISY_ROOM_RMS) return 'cannotTell';
      const wasAudible =
        testKey === 'loudspeaker'
          ? wereBothChannelsAudible()
          : audibility[testKey === 'earpiece' ? 'both' : 'playback'] === true;
      return wasAudible ? 'pass' : 'fail';
    },
  });

  const headphonesScript = defineUserScript(headphonesStep, {
    async performStep({ waitFor, tapButton }) {
      if (!phone.components.has('headphones')) return tapButton('noPort');
      if (phone.missingAccessories.has('headphones')) return tapButton('noHeadphones');
      await waitFor(USER_DURATIONS_MS.gesture);
      if (!state.isPlugSensed) return tapButton('pluggedIn');
      hardware.setAccessories(['wired']);
    },
    answerPrompt: ({ status }) =>
      status === 'question' && wereBothChannelsAudible() ? 'pass' : 'fail',
  });

  const services: AudioServices = {
    volume: volume.service,
    callVolume: hardware.callVolumeService,
    audioLoopback: hardware.loopbackService,
    audioPlayer: hardware.playerService,
  };
  return { services, userScripts: [loopbackScript, headphonesScript], volume, hardware, state };
}
