import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import type { AudioServices } from '@/services/audio/audioServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeVolume } from './createFakeVolume';
import { FakeAudioHardware } from './FakeAudioHardware';

export function createFakeAudio(phone: SimulatedPhone) {
  const volume = createFakeVolume(phone);
  const hardware = new FakeAudioHardware(phone, volume.state);
  const { audibility } = hardware;
  const state = { hasHeadphonesAtHand: true, isPlugSensed: true };
  const wereBothChannelsAudible = () => audibility.left === true && audibility.right === true;

  const loopbackScript = defineUserScript(loopbackStep, {
    async performStep({ waitForProgress, waitFor, tapButton }) {
      await waitForProgress(({ activity }) => activity.kind === 'question');
      await waitFor(USER_DURATIONS_MS.reading);
      await tapButton({ wereTonesAudible: Object.values(audibility).includes(true) });
    },
    async judgePrompt(testKey, { waitForProgress }) {
      await waitForProgress(({ activity }) => activity.kind === 'idle');
      if (testKey === 'loudspeaker') return wereBothChannelsAudible();
      return audibility[testKey === 'earpiece' ? 'both' : 'playback'] === true;
    },
  });

  const headphonesScript = defineUserScript(headphonesStep, {
    async performStep({ waitFor, tapButton }) {
      if (!phone.components.has('headphones')) return tapButton('noPort');
      if (!state.hasHeadphonesAtHand) return tapButton('noHeadphones');
      await waitFor(USER_DURATIONS_MS.gesture);
      if (!state.isPlugSensed) return tapButton('pluggedIn');
      hardware.setAccessories(['wired']);
    },
    async judgePrompt(_testKey, { waitForProgress }) {
      await waitForProgress(({ kind }) => kind === 'played');
      return wereBothChannelsAudible();
    },
  });

  const services: AudioServices = {
    volume: volume.service,
    callVolume: hardware.callVolumeService,
    audioLoopback: hardware.loopbackService,
    audioPlayer: hardware.playerService,
  };
  return { services, userScripts: [loopbackScript, headphonesScript], volume, hardware, state };
}
