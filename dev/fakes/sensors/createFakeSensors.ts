import { SENSOR_LIMITS, type ComponentKey } from '@probewise/core';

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
    roomLux: 320,
    isCovered: false,
    /** A virtual proximity sensor works in calls, and always reports "far" to apps. */
    isProximityVirtual: false,
    isUltraWidebandOn: true,
  };
  const motion = createFakeMotion(phone);
  const biometrics = createFakeBiometrics(phone);

  const services: SensorsServices = {
    ...motion.services,
    biometrics: biometrics.service,
    barometer: createFakeSensor(phone, {
      component: 'barometer',
      getIntervalMs: () => (isIos ? 1000 : 200),
      readSensor: () =>
        phone.isWorking('barometer') ? state.pressureHpa + 0.02 * phone.random.nextGaussian() : 0,
    }),
    lightSensor: createFakeSensor(phone, {
      component: 'ambient_light',
      isOnChange: true,
      getIntervalMs: () => 100,
      readSensor: () =>
        state.roomLux *
        (state.isCovered && phone.isWorking('ambient_light') ? COVERED_LIGHT_RATIO : 1),
    }),
    proximitySensor: {
      ...createFakeSensor(phone, {
        component: 'proximity',
        isOnChange: true,
        getIntervalMs: () => 100,
        readSensor: () =>
          state.isCovered && phone.isWorking('proximity') && !state.isProximityVirtual,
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
        return Promise.resolve(phone.isWorking('ultra_wideband') ? 'opened' : 'failed');
      },
    },
  };

  async function coverSensors(waitFor: (durationMs: number) => Promise<void>): Promise<void> {
    state.isCovered = true;
    await performActivity(
      phone,
      'Covering the top of the screen',
      waitFor(USER_DURATIONS_MS.gesture)
    ).finally(() => (state.isCovered = false));
  }
  /** The system blanks the screen for the proximity sensor, and dims it for the light sensor. */
  const hasScreenReacted = (sensor: ComponentKey) => phone.isWorking(sensor);
  const coverScript = defineUserScript(coverStep, {
    performStep: ({ waitFor }) => coverSensors(waitFor),
    async answerPrompt({ status }, { testKeys, waitFor }) {
      if (status === 'suspect') return state.roomLux < SENSOR_LIMITS.minRoomLux ? 'skip' : 'fail';
      await coverSensors(waitFor);
      return hasScreenReacted(testKeys.includes('proximity') ? 'proximity' : 'ambient_light')
        ? 'pass'
        : 'fail';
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
