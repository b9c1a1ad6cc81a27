import { observeUntil } from '@/utils/async';

import { createStoredFlag, type StoredFlag } from '../common/createStoredFlag';
import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { findPhoneNumberError, normalizePhoneNumber } from './phoneNumber';
import { checkCellularNetwork } from './radioChecks';

export interface CallProgress {
  stage: 'dial' | 'question';
  /** As typed. It exists only in memory, until the step ends. */
  phoneNumber: string;
  error: ReturnType<typeof findPhoneNumberError>;
}

const VERDICTS_BY_ANSWER = {
  // The dialer opens only on a network. That reading clears an earlier `cannot_enable`.
  pass: { status: 'pass', method: 'manual', measured: { isCellularRegistered: true } },
  fail: { status: 'fail', method: 'manual' },
  cannotTell: { status: 'skipped', reason: 'call_unavailable' },
} satisfies Record<string, Verdict>;

export type CallInput =
  | { type: 'edit'; phoneNumber: string }
  | { type: 'dial' | 'redial' }
  | { type: 'answer'; answer: keyof typeof VERDICTS_BY_ANSWER };

type Context = StepContext<CallProgress, CallInput>;

async function checkNetwork({ services, getResults, reportVerdict }: Context) {
  const verdict = await checkCellularNetwork(services);
  if (verdict.status !== 'suspect') return null;
  const isAlreadyAnswered = getResults().cellular_network?.method === 'manual';
  if (isAlreadyAnswered)
    reportVerdict('cellular_call', { status: 'skipped', reason: verdict.reason });
  return verdict;
}

/** Resolves when the user has answered, or when the attempt ends. */
async function handleCallInputs(context: Context, placedCall: StoredFlag): Promise<void> {
  const { services, signal } = context;
  const isResumed = await placedCall.isSet();
  if (!isResumed && !(await waitForPrecondition(context, () => checkNetwork(context)))) return;

  let progress: CallProgress = { stage: 'dial', phoneNumber: '', error: null };
  const updateProgress = (changes: Partial<CallProgress>) => {
    progress = { ...progress, ...changes };
    context.reportProgress(progress);
    context.showInstruction(progress.stage === 'dial' ? 'placeCall' : 'judgeCall');
  };
  const returnToDialStage = () => {
    updateProgress({ stage: 'dial' });
    return placedCall.clearFlag();
  };
  const placeCall = async () => {
    updateProgress({ error: findPhoneNumberError(progress.phoneNumber) });
    if (progress.error !== null) return;
    await placedCall.setFlag();
    const isDialerShown = await services.cellular.openDialer(
      normalizePhoneNumber(progress.phoneNumber)
    );
    if (isDialerShown) updateProgress({ stage: 'question' });
    else await returnToDialStage();
  };

  updateProgress({ stage: isResumed ? 'question' : 'dial' });
  while (!signal.aborted) {
    const input = await observeUntil(context.subscribeToInput, signal, nextInput => {
      if (nextInput.type !== 'edit') return true;
      updateProgress({ phoneNumber: nextInput.phoneNumber, error: null });
      return false;
    });
    if (input?.type === 'dial') await placeCall();
    if (input?.type === 'redial') await returnToDialStage();
    if (input?.type === 'answer' && progress.stage === 'question') {
      context.reportVerdict('cellular_call', VERDICTS_BY_ANSWER[input.answer]);
    }
  }
}

export const callStep: Step<CallProgress, CallInput> = {
  id: 'call',
  stage: 'accessories',
  getInstruction: () => 'placeCall',
  async runProcedure(context) {
    // The system may end the app during the call. The resumed test then starts at the question.
    const placedCall = createStoredFlag(context.services, 'callPlaced', context.sessionId);
    try {
      await context.waitUntimed(handleCallInputs(context, placedCall));
    } finally {
      // An exit keeps the flag: Android unmounts the runner when it destroys the activity.
      const isExit = context.signal.aborted && context.getResults().cellular_call === undefined;
      if (!isExit) await placedCall.clearFlag();
    }
  },
};
