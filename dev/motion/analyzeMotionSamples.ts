import type { Verdict } from '@/diagnostics/runner/verdict';
import { judgeMotion } from '@/diagnostics/sensors/motion/judgeMotion';
import { mapSensors, type MotionSamples } from '@/diagnostics/sensors/motion/motionSamples';

export type MotionOutcome = 'pass' | 'fail' | 'inconclusive';

/** A recording has the same rows for every sensor, so `timeout` only means that it is too short. */
function getOutcome({ status, reason }: Verdict): MotionOutcome {
  if (status === 'pass') return 'pass';
  return status === 'fail' && reason !== 'timeout' ? 'fail' : 'inconclusive';
}

/** Judges a whole recording as one measurement. `inconclusive` would go to a person. */
export function analyzeMotionSamples(samples: MotionSamples) {
  const { verdicts } = judgeMotion(samples);
  return mapSensors(sensor => getOutcome(verdicts[sensor]));
}
