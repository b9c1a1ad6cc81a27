import type { Sensor } from '@/services/sensors/sensorsServices';
import type { Services } from '@/services/services';
import { observeUntil, raceWithTimeout, runInScope } from '@/utils/async';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { StepContext } from '../runner/step';
import type { BlockedPrompt, Verdict } from '../runner/verdict';

const FIRST_READING_TIMEOUT_MS = 3000;

/** Applies at the timeout of a sensor that gives no reading while others do. */
export const SILENT_SENSOR_VERDICT: Verdict = { status: 'fail', reason: 'timeout' };

/** Blocks when no sensor gives a reading, which is what Android's "Sensors off" tile does. */
export async function checkSensorAccess(
  services: Services,
  parentSignal: AbortSignal
): Promise<BlockedPrompt | null> {
  const { accelerometer, gyroscope, magnetometer, lightSensor, proximitySensor, device } = services;
  const sensors: Sensor<unknown>[] = [accelerometer, gyroscope, magnetometer];
  if (device.info.platform === 'android') sensors.push(lightSensor, proximitySensor);

  const reading = await runInScope(parentSignal, signal => {
    const readings = sensors.map(sensor =>
      observeUntil(sensor.subscribeToReadings, signal, () => true)
    );
    return raceWithTimeout(Promise.race(readings), FIRST_READING_TIMEOUT_MS);
  });
  return reading === null ? { status: 'blocked', reason: 'sensors_disabled' } : null;
}

/** Resolves to whether sensors give readings. One skip of the prompt answers for the rest of the run. */
export async function waitForSensorAccess(context: StepContext): Promise<boolean> {
  const reason = 'sensors_disabled';
  const checkAccess = () => checkSensorAccess(context.services, context.signal);
  const wasSkipped = Object.values(context.getResults()).some(result => result.reason === reason);
  if (!wasSkipped) return waitForPrecondition(context, checkAccess);

  if ((await checkAccess()) === null) return true;
  for (const testKey of context.testKeys)
    context.reportVerdict(testKey, { status: 'skipped', reason });
  return false;
}
