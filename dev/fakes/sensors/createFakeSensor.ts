import type { ComponentKey } from '@probewise/core';

import type { Sensor } from '@/services/sensors/sensorsServices';

import type { SimulatedPhone } from '../SimulatedPhone';

interface FakeSensorOptions<Reading> {
  component: ComponentKey;
  getIntervalMs: () => number;
  readSensor: () => Reading;
  /** Drops a reading that equals the previous one. */
  isOnChange?: boolean;
}

/** A sensor that samples on a timer while it has a listener. An absent one stays silent. */
export function createFakeSensor<Reading>(
  phone: SimulatedPhone,
  { component, getIntervalMs, readSensor, isOnChange = false }: FakeSensorOptions<Reading>
): Sensor<Reading> {
  return {
    isAvailable: () => Promise.resolve(phone.components.has(component)),
    subscribeToReadings: listener => {
      let previousReading: Reading | undefined;
      const stopActivity = phone.startActivity('Reading sensors');
      const timer = setInterval(() => {
        const reading = readSensor();
        const isSilent = phone.areSensorsDisabled || !phone.components.has(component);
        if (isSilent || (isOnChange && reading === previousReading)) return;
        previousReading = reading;
        listener(reading);
      }, getIntervalMs());
      return () => {
        clearInterval(timer);
        stopActivity();
      };
    },
  };
}
