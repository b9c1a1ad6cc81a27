import { callStep } from '@/diagnostics/connectivity/callStep';
import { quickChecksStep } from '@/diagnostics/quickChecksStep';
import type { CellularService } from '@/services/connectivity/connectivityServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import { performActivity } from '../hardware/performActivity';
import type { SimulatedPhone } from '../SimulatedPhone';

/** From the range that is reserved for fiction. */
export const PHONE_NUMBER = '202 555 0142';

export function createFakeCellular(phone: SimulatedPhone) {
  const state = {
    isSimLocked: false,
    hasSignal: true,
    dialedNumbers: [] as string[],
  };
  const getSimState = () => {
    if (phone.missingAccessories.has('sim')) return 'absent';
    return state.isSimLocked ? 'locked' : 'ready';
  };
  const isServiceExpected = () => getSimState() === 'ready' && state.hasSignal;
  const isRegistered = () => isServiceExpected() && phone.isWorking('cellular');
  let hasCallConnected = false;

  const service: CellularService = {
    hasModem: () => Promise.resolve(phone.components.has('cellular')),
    canPlaceCalls: () => Promise.resolve(phone.components.has('calling')),
    getStatus: () =>
      Promise.resolve({
        simState: phone.spec.info.platform === 'ios' ? 'unknown' : getSimState(),
        isRegistered: isRegistered(),
      }),
    openDialer: phoneNumber => {
      state.dialedNumbers.push(phoneNumber);
      hasCallConnected = isRegistered() && phone.isWorking('calling');
      return Promise.resolve(true);
    },
  };

  const answerPrompt = () => (isServiceExpected() ? 'fail' : 'skip');
  const userScripts = [
    defineUserScript(quickChecksStep, { testKeys: ['cellular_network'], answerPrompt }),
    defineUserScript(callStep, {
      answerPrompt,
      async performStep({ isAffirming, sendGesture, tapButton, waitFor, waitForProgress }) {
        const { stage, phoneNumber } = await waitForProgress(() => true);
        if (stage === 'dial') {
          // The duration of the call includes typing the number.
          if (phoneNumber === '') sendGesture({ type: 'edit', phoneNumber: PHONE_NUMBER });
          return tapButton({ type: 'dial' });
        }
        await performActivity(phone, 'Making a call', waitFor(USER_DURATIONS_MS.call));
        await tapButton({
          type: 'answer',
          answer: hasCallConnected || isAffirming ? 'pass' : 'fail',
        });
      },
    }),
  ];

  return { service, userScripts, state };
}
