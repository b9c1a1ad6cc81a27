import type { Condition, Fault } from './row';

export const SENSOR_FAULTS: Record<string, Fault> = {};

export const SENSOR_CONDITIONS: Record<string, Condition> = {
  sensors_disabled: {
    label: 'Every sensor silent',
    testKeys: ['accelerometer', 'gyroscope', 'compass', 'barometer', 'proximity', 'ambient_light'],
    setEnabled: ({ phone }, isEnabled) => {
      phone.areSensorsDisabled = isEnabled;
    },
  },
};
