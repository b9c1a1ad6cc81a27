import type { Step } from '../runner/step';

import { HeadingTracker } from './HeadingTracker';
import { judgeCompass, judgeGyroscope } from './judgeTurn';
import { monitorSensors } from './monitorSensors';
import { RotationTracker } from './RotationTracker';

export interface TurnProgress {
  /** The rotation in the plane of the screen, anticlockwise positive. */
  yawDeg: number;
  gyroscopeTurnDeg: number;
  compassTurnDeg: number;
}

export const turnStep: Step<TurnProgress> = {
  id: 'motion',
  stage: 'look',
  getInstruction: () => 'turnDevice',
  runProcedure(context) {
    const { services, reportProgress } = context;
    const gyroscope = new RotationTracker();
    const compass = new HeadingTracker();
    return monitorSensors(context, {
      // Both run even for a single test: each is the evidence that the other was turned.
      subscribers: [
        () => services.gyroscope.subscribeToReadings(sample => gyroscope.addSample(sample)),
        () => services.magnetometer.subscribeToReadings(sample => compass.addSample(sample)),
      ],
      judgeReadings: () => {
        reportProgress({
          yawDeg: gyroscope.rotation.z,
          gyroscopeTurnDeg: gyroscope.turnedDeg,
          compassTurnDeg: compass.turnedDeg,
        });
        return {
          gyroscope: judgeGyroscope(gyroscope, compass.turnedDeg),
          compass: judgeCompass(compass, gyroscope.turnedDeg),
        };
      },
    });
  },
};
