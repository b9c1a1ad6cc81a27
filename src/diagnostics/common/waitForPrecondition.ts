import type { TestKey } from '@probewise/core';

import { pollUntil } from '@/utils/polling';

import type { StepContext } from '../runner/step';
import type { BlockedPrompt, SuspectPrompt } from '../runner/verdict';

/** Resolves to the prompt that names the unmet precondition, or to null when it is met. */
export type PreconditionCheck = () => Promise<BlockedPrompt | SuspectPrompt | null>;

/**
 * Shows the prompt of `checkPrecondition` for `testKeys` for as long as there is one. Resolves to
 * false when the attempt ends first.
 */
export async function waitForPrecondition(
  context: StepContext,
  checkPrecondition: PreconditionCheck,
  testKeys: readonly TestKey[] = context.testKeys
): Promise<boolean> {
  const isMet = async () => {
    const prompt = await checkPrecondition();
    for (const testKey of testKeys) {
      if (prompt === null) context.withdrawPrompt(testKey);
      else context.reportVerdict(testKey, { ...prompt, isLive: true });
    }
    return prompt === null;
  };
  if (!context.signal.aborted && !(await isMet())) await pollUntil(isMet, context.signal);
  return !context.signal.aborted;
}
