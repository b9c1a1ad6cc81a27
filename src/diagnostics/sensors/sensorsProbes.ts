import type { ComponentProbe, ComponentProbes } from '../capabilities/probe';

function restrictToAndroid(runProbe: ComponentProbe): ComponentProbe {
  return async services =>
    services.device.info.platform === 'android' ? runProbe(services) : null;
}

export const sensorsProbes: ComponentProbes = {
  accelerometer: ({ accelerometer }) => accelerometer.isAvailable(),
  gyroscope: ({ gyroscope }) => gyroscope.isAvailable(),
  compass: ({ magnetometer }) => magnetometer.isAvailable(),
  barometer: ({ barometer }) => barometer.isAvailable(),
  proximity: ({ proximitySensor }) => proximitySensor.isAvailable(),
  ultra_wideband: ({ ultraWideband }) => ultraWideband.isAvailable(),
  // Every iOS device has these two. It hides the light sensor, and Face ID once it is refused.
  ambient_light: restrictToAndroid(({ lightSensor }) => lightSensor.isAvailable()),
  biometrics: restrictToAndroid(({ biometrics }) => biometrics.isAvailable()),
};
