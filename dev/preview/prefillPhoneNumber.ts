import { callStep, type CallInput } from '@/diagnostics/connectivity/callStep';
import type { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';

import { PHONE_NUMBER } from '../fakes/connectivity/createFakeCellular';

const PHONE_NUMBER_INPUT: CallInput = { type: 'edit', phoneNumber: PHONE_NUMBER };

/** Fills the call step's field as it appears, so that a mouse alone can go on without waiting. */
export function prefillPhoneNumber(channel: RunnerChannel): void {
  let wasFieldShown = false;

  channel.subscribeToChanges(() => {
    const isFieldShown =
      channel.getState()?.step.id === callStep.id && channel.getProgress() !== null;
    // The step subscribes to input only after its first progress report.
    if (isFieldShown && !wasFieldShown) queueMicrotask(() => channel.sendInput(PHONE_NUMBER_INPUT));
    wasFieldShown = isFieldShown;
  });
}
