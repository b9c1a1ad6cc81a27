import { observeUntil } from '@/utils/async';

import { createStoredFlag } from '../common/createStoredFlag';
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
  connected: { status: 'pass', method: 'manual' },
  notConnected: { status: 'fail', method: 'manual' },
  noSim: { status: 'skipped', reason: 'call_unavailable' },
} satisfies Record<string, Verdict>;

export type CallInput =
  | { type: 'edit'; phoneNumber: string }
  | { type: 'dial' }
  | { type: 'redial' }
  | { type: 'answer'; answer: keyof typeof VERDICTS_BY_ANSWER };

async function conductCall({
  services,
  signal,
  reportProgress,
  subscribeToInput,
}: StepContext<CallProgress, CallInput>): Promise<Verdict> {
  // The system may end the app during the call. The resumed test then starts at the question.
  const pendingCall = createStoredFlag(services, 'callPlaced');
  const isResumed = await pendingCall.isSet();
  if (!isResumed) {
    const network = await checkCellularNetwork(services);
    if (network.status === 'blocked') return network;
  }

  let progress: CallProgress = {
    stage: isResumed ? 'question' : 'dial',
    phoneNumber: '',
    error: null,
  };
  const updateProgress = (changes: Partial<CallProgress>) => {
    progress = { ...progress, ...changes };
    reportProgress(progress);
  };
  const returnToDialStage = () => {
    updateProgress({ stage: 'dial' });
    return pendingCall.clearFlag();
  };
  const placeCall = async () => {
    const error = findPhoneNumberError(progress.phoneNumber);
    if (error !== null) {
      updateProgress({ error });
      return;
    }
    await pendingCall.setFlag();
    const isOpened = await services.cellular.openDialer(normalizePhoneNumber(progress.phoneNumber));
    if (isOpened) updateProgress({ stage: 'question' });
    else await returnToDialStage();
  };

  reportProgress(progress);
  for (;;) {
    const input = await observeUntil(subscribeToInput, signal, nextInput => {
      if (nextInput.type !== 'edit') return true;
      updateProgress({ phoneNumber: nextInput.phoneNumber, error: null });
      return false;
    });
    // An abort keeps the flag: Android unmounts the runner when it destroys the activity.
    if (input === null) return { status: 'inconclusive' };
    if (input.type === 'answer') {
      await pendingCall.clearFlag();
      return VERDICTS_BY_ANSWER[input.answer];
    }
    await (input.type === 'dial' ? placeCall() : returnToDialStage());
  }
}

export const callStep: Step<CallProgress, CallInput> = {
  id: 'call',
  testKeys: ['cellular_call'],
  async runProcedure(context) {
    return { cellular_call: await context.waitUntimed(conductCall(context)) };
  },
};
