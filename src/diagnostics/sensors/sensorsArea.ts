import type { ComponentProbe, DiagnosticArea } from '../runner/step';

import { biometricsStep } from './biometricsStep';
import { checkAccelerometer } from './checkAccelerometer';
import { checkBarometer } from './checkBarometer';
import { checkUltraWideband } from './checkUltraWideband';
import { coverStep } from './coverStep';
import { turnStep } from './turnStep';

function restrictToAndroid(runProbe: ComponentProbe): ComponentProbe {
  return async services =>
    services.device.info.platform === 'android' ? runProbe(services) : null;
}

export const sensorsArea: DiagnosticArea = {
  steps: [biometricsStep, turnStep, coverStep],
  automaticChecks: [
    { testKey: 'accelerometer', runCheck: checkAccelerometer },
    { testKey: 'barometer', permission: 'motion', runCheck: checkBarometer },
    { testKey: 'ultra_wideband', permission: 'nearbyDevices', runCheck: checkUltraWideband },
  ],
  probes: {
    accelerometer: ({ accelerometer }) => accelerometer.isAvailable(),
    gyroscope: ({ gyroscope }) => gyroscope.isAvailable(),
    compass: ({ magnetometer }) => magnetometer.isAvailable(),
    barometer: ({ barometer }) => barometer.isAvailable(),
    proximity: ({ proximitySensor }) => proximitySensor.isAvailable(),
    ultra_wideband: ({ ultraWideband }) => ultraWideband.isAvailable(),
    // Every iOS device has these two. It hides the light sensor, and Face ID once it is refused.
    ambient_light: restrictToAndroid(({ lightSensor }) => lightSensor.isAvailable()),
    biometrics: restrictToAndroid(({ biometrics }) => biometrics.isAvailable()),
  },
};
