import { getTestDefinition } from '@probewise/core';

import { ACCESSORY_DEFINITIONS, type AccessoryInput } from '@/diagnostics/runner/accessories';
import type {
  PreparationPhase,
  PromptPhase,
  RunnerCommand,
  RunnerPhase,
} from '@/diagnostics/runner/runnerState';

import type { SimulatedPhone } from '../fakes/SimulatedPhone';

import type { ScreenContext } from './createUserContext';
import type { UserScript } from './userScript';

async function answerPreparation(
  phone: SimulatedPhone,
  { accessories }: PreparationPhase,
  { tapButton, isAffirming }: ScreenContext
): Promise<void> {
  for (const { accessory, answer, canPartBeAbsent } of accessories) {
    const tapAnswer = (input: Omit<AccessoryInput, 'accessory'>) =>
      tapButton({ accessory, ...input });
    const { unlistedComponent } = ACCESSORY_DEFINITIONS[accessory];
    const isPartAbsent =
      unlistedComponent !== undefined && !phone.components.has(unlistedComponent);
    const isAtHand = !isPartAbsent && !phone.missingAccessories.has(accessory);

    if (isAtHand && answer === 'missing' && !isAffirming) await tapAnswer({ answer: 'atHand' });
    if (!isAtHand && answer === 'atHand') await tapAnswer({ answer: 'missing' });
    if (isPartAbsent && canPartBeAbsent) await tapAnswer({ answer: 'partAbsent' });
  }
}

async function choosePromptCommand(
  phone: SimulatedPhone,
  { prompt, answers }: PromptPhase,
  script: UserScript | undefined,
  context: ScreenContext
): Promise<RunnerCommand | null> {
  if (prompt.status === 'permission') return prompt.isDenied ? 'skip' : 'continue';
  if (prompt.status === 'blocked') return 'skip';
  const isQuestion = prompt.status === 'question';
  if (isQuestion && !answers.includes('pass')) return null;
  if (context.isAffirming) return isQuestion ? 'pass' : 'skip';

  if (prompt.reason === 'not_detected') {
    const isUnfitted = context.testKeys.some(testKey =>
      phone.unfittedComponents.has(getTestDefinition(testKey).component)
    );
    return isUnfitted ? 'absent' : 'fail';
  }
  return (await script?.answerPrompt?.(prompt, context)) ?? (isQuestion ? 'cannotTell' : 'fail');
}

/** Presses the buttons of a phase that waits for the user. */
export async function answerPhase(
  phone: SimulatedPhone,
  phase: RunnerPhase,
  script: UserScript | undefined,
  context: ScreenContext
): Promise<void> {
  if (phase.kind === 'preparation') await answerPreparation(phone, phase, context);
  const command =
    phase.kind === 'prompt' ? await choosePromptCommand(phone, phase, script, context) : 'continue';
  if (command !== null) await context.tapCommand(command);
}
