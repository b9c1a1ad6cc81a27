import { SENSOR_LIMITS } from '@probewise/core';

import { coverStep } from '@/diagnostics/sensors/coverStep';
import type { SensorsServices } from '@/services/sensors/sensorsServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import { createRadioScript } from '../connectivity/createRadioScript';
import { performActivity } from '../hardware/performActivity';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeMotion } from './createFakeMotion';
import { createFakeSensor } from './createFakeSensor';

const COVERED_LIGHT_RATIO = 0.02;

export function createFakeSensors(phone: SimulatedPhone) {
  const isIos = phone.spec.info.platform === 'ios';
  const state = {
    pressureHpa: 1009.4,
    isBarometerStuck: false,
    roomLux: 320,
    isCovered: false,
    /** A virtual proximity sensor works in calls, and always reports "far" to apps. */
    isProximityVirtual: false,
    isUltraWidebandOn: true,
  };
  const motion = createFakeMotion(phone);
  const biometrics = createFakeBiometrics(phone);

  const readLux = () =>
    state.roomLux * (state.isCovered && phone.isWorking('ambient_light') ? COVERED_LIGHT_RATIO : 1);
  const isNear = () => state.isCovered && phone.isWorking('proximity');

  const services: SensorsServices = {
    ...motion.services,
    biometrics: biometrics.service,
    barometer: createFakeSensor(phone, {
      component: 'barometer',
      getIntervalMs: () => (isIos ? 1000 : 200),
      readSensor: () => {
        const noiseHpa = state.isBarometerStuck ? 0 : 0.02 * phone.random.nextGaussian();
        return phone.isWorking('barometer') ? state.pressureHpa + noiseHpa : 0;
      },
    }),
    lightSensor: createFakeSensor(phone, {
      component: 'ambient_light',
      isOnChange: true,
      getIntervalMs: () => 100,
      readSensor: readLux,
    }),
    proximitySensor: {
      ...createFakeSensor(phone, {
        component: 'proximity',
        isOnChange: true,
        getIntervalMs: () => 100,
        readSensor: () => isNear() && !state.isProximityVirtual,
      }),
      getName: () => {
        const name = state.isProximityVirtual ? 'Palm Proximity Sensor' : 'TMD4910 Proximity';
        return Promise.resolve(isIos ? null : name);
      },
    },
    ultraWideband: {
      isAvailable: () => Promise.resolve(phone.components.has('ultra_wideband')),
      openSession: () => {
        if (!state.isUltraWidebandOn) return Promise.resolve('unavailable');
        if (phone.isWorking('ultra_wideband')) return Promise.resolve('opened');
        // iOS at most withholds the session's token, as it does when the radio is off.
        return Promise.resolve(isIos ? 'unavailable' : 'failed');
      },
    },
  };

  /** Resolves to what the screen did: the system blanks it when near, and dims it in the dark. */
  async function coverSensors(waitFor: (durationMs: number) => Promise<void>) {
    state.isCovered = true;
    const screen = { isBlanked: isNear(), isDimmed: readLux() < state.roomLux };
    await performActivity(
      phone,
      'Covering the top of the screen',
      waitFor(USER_DURATIONS_MS.gesture)
    ).finally(() => (state.isCovered = false));
    return screen;
  }
  const coverScript = defineUserScript(coverStep, {
    async performStep({ waitFor }) {
      await coverSensors(waitFor);
    },
    async answerPrompt({ status }, { testKeys, waitFor }) {
      if (status === 'suspect') return state.roomLux < SENSOR_LIMITS.minRoomLux ? 'skip' : 'fail';
      const { isBlanked, isDimmed } = await coverSensors(waitFor);
      const hasReacted = testKeys.includes('proximity') ? isBlanked : isDimmed;
      return hasReacted ? 'pass' : 'fail';
    },
  });

  const userScripts = [
    biometrics.userScript,
    motion.userScript,
    coverScript,
    createRadioScript('ultra_wideband', () => state.isUltraWidebandOn),
  ];
  return { services, userScripts, state, motion: motion.state, biometrics: biometrics.state };
}
