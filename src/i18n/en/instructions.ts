import { audioInstructions } from './audio';
import { cameraInstructions } from './camera';
import { connectivityInstructions } from './connectivity';
import { depthInstructions } from './depth';
import { hardwareInstructions } from './hardware';
import { screenInstructions } from './screen';
import { sensorInstructions } from './sensors';

/** What the runner tells the user to do: a headline, and a sentence below it. */
export const instructions = {
  ...audioInstructions,
  ...cameraInstructions,
  ...connectivityInstructions,
  ...depthInstructions,
  ...hardwareInstructions,
  ...screenInstructions,
  ...sensorInstructions,
} as const satisfies Record<string, { title: string; detail: string }>;

export type InstructionId = keyof typeof instructions;
