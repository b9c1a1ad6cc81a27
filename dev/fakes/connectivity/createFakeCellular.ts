import { callStep } from '@/diagnostics/connectivity/callStep';
import type { CellularService } from '@/services/connectivity/connectivityServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import { performActivity } from '../hardware/performActivity';
import type { SimulatedPhone } from '../SimulatedPhone';

/** From the range that is reserved for fiction. */
export const PHONE_NUMBER = '202 555 0142';

export function createFakeCellular(phone: SimulatedPhone) {
  const state = {
    simState: 'ready' as 'ready' | 'absent' | 'locked',
    hasSignal: true,
    dialedNumbers: [] as string[],
  };
  const isRegistered = () =>
    state.simState === 'ready' && state.hasSignal && phone.isWorking('cellular');

  const service: CellularService = {
    hasModem: () => Promise.resolve(phone.components.has('cellular')),
    canPlaceCalls: () => Promise.resolve(phone.components.has('calling')),
    getStatus: () =>
      Promise.resolve({
        simState: phone.spec.info.platform === 'ios' ? 'unknown' : state.simState,
        isRegistered: isRegistered(),
      }),
    openDialer: phoneNumber => {
      state.dialedNumbers.push(phoneNumber);
      return Promise.resolve(true);
    },
  };

  const userScript = defineUserScript(callStep, {
    async performStep({ getProgress, sendGesture, tapButton, waitFor, waitForProgress }) {
      if (getProgress()?.stage === 'dial') {
        // The duration of the call includes typing the number.
        if (getProgress()?.phoneNumber === '')
          sendGesture({ type: 'edit', phoneNumber: PHONE_NUMBER });
        await tapButton({ type: 'dial' });
        await waitForProgress(({ stage }) => stage === 'question');
        await performActivity(phone, 'Making a call', waitFor(USER_DURATIONS_MS.call));
        await waitFor(USER_DURATIONS_MS.reading);
      }
      const isConnected =
        state.dialedNumbers.length > 0 && isRegistered() && phone.isWorking('calling');
      await tapButton({ type: 'answer', answer: isConnected ? 'connected' : 'notConnected' });
    },
  });

  return { service, userScript, state };
}
