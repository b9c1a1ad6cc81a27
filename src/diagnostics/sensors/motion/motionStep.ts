import type { Vector } from '@/services/sensors/sensorsServices';

import type { Step } from '../../runner/step';
import { monitorSensors } from '../monitorSensors';
import { scaleVector } from '../vector';

import { MotionJudge } from './MotionJudge';
import { mapSensors, MOTION_SENSORS, type MotionSensor } from './motionSamples';

export interface MotionProgress {
  /** The upward direction in the device's axes, in g; null before the first reading. */
  upward: Vector | null;
  /** For each axis, the fraction of the required range that it has covered. */
  spanFractions: Record<MotionSensor, readonly number[]>;
}

export const motionStep: Step<MotionProgress> = {
  id: 'motion',
  stage: 'look',
  getInstruction: () => 'drawFigureOfEight',
  runProcedure(context) {
    const { accelerometer, gyroscope, magnetometer, device } = context.services;
    const sensors = { accelerometer, gyroscope, compass: magnetometer };
    const judge = new MotionJudge(MOTION_SENSORS.filter(key => context.testKeys.includes(key)));
    // At rest, Android's acceleration points up and that of iOS points down.
    const upwardSign = device.info.platform === 'ios' ? -1 : 1;

    return monitorSensors(context, {
      // All three run even for a single test, because the others show that the device was turned.
      subscribers: MOTION_SENSORS.map(
        sensor => () =>
          sensors[sensor].subscribeToReadings(sample => judge.addSample(sensor, sample))
      ),
      judgeReadings: () => {
        const acceleration = judge.getLatestSample('accelerometer');
        judge.judgeSamples();
        context.reportProgress({
          upward: acceleration === undefined ? null : scaleVector(acceleration, upwardSign),
          spanFractions: { ...judge.spanFractions },
        });
        for (const [sensor, verdict] of judge.confirmedVerdicts)
          context.reportVerdict(sensor, verdict);
        context.showInstruction(judge.instruction);
        return mapSensors(sensor => judge.getVerdict(sensor));
      },
    });
  },
};
