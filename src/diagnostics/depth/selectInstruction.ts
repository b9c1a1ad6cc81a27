import type { InstructionId } from '@/i18n/en/instructions';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import type { LiveProblem } from './LiveJudge';

const FIRST_INSTRUCTIONS = { rear: 'lookAround', front: 'faceScreen' } as const;

const HINTS: Record<LiveProblem, InstructionId | Record<DepthCameraSide, InstructionId>> = {
  no_frames: 'waitForDepth',
  frozen: 'checkFrozenDepth',
  intermittent: 'keepSensorClear',
  excess_noise: 'avoidSunlight',
  static_depth: 'stepCloser',
  distances_unchecked: 'stepCloser',
  flat_face: 'lookStraight',
  no_face: 'showFace',
  too_close: 'holdFurther',
  too_far: 'holdCloser',
  no_signal: { rear: 'wipeRearSensor', front: 'wipeFrontSensor' },
  dead_zone: { rear: 'aimCloser', front: 'uncoverFace' },
  wrong_scale: { rear: 'aimAtStillScene', front: 'lookStraight' },
};

export function selectInstruction(
  side: DepthCameraSide,
  problem: LiveProblem | null
): InstructionId {
  const hint = problem === null ? FIRST_INSTRUCTIONS : HINTS[problem];
  return typeof hint === 'string' ? hint : hint[side];
}
