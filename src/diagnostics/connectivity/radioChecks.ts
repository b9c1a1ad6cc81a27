import type { CellularStatus } from '@/services/connectivity/connectivityServices';
import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';
import { pollUntil } from '@/utils/polling';

import { blockOnSettingOrFault } from '../common/blockOnSetting';
import type { Verdict } from '../runner/verdict';

export async function checkWifi(services: Services): Promise<Verdict> {
  const { isWifiJoined } = services.network;
  if (await isWifiJoined()) return { status: 'pass', measured: { isWifiJoined: true } };
  return blockOnSettingOrFault(services, {
    reason: 'wifi_not_joined',
    page: 'wifi',
    isResolved: isWifiJoined,
  });
}

const REASONS_BY_SIM_STATE = {
  absent: 'sim_absent',
  locked: 'sim_locked',
  ready: 'cellular_no_service',
  unknown: 'sim_or_service_missing',
} as const satisfies Record<CellularStatus['simState'], string>;

export async function checkCellularNetwork(services: Services): Promise<Verdict> {
  const { simState, isRegistered } = await services.cellular.getStatus();
  // Without a usable SIM, a modem can still attach to a network for emergency calls.
  if (isRegistered && simState !== 'absent' && simState !== 'locked') {
    return { status: 'pass', measured: { isCellularRegistered: true, simState } };
  }
  return blockOnSettingOrFault(services, {
    reason: REASONS_BY_SIM_STATE[simState],
    page: 'mobileNetwork',
    isResolved: async () => {
      const status = await services.cellular.getStatus();
      return status.simState !== simState || status.isRegistered !== isRegistered;
    },
  });
}

function readSettledBluetoothState({ bluetooth }: Services, signal: AbortSignal) {
  return observeUntil(bluetooth.subscribeToState, signal, state => state !== 'unknown');
}

export async function checkBluetooth(services: Services, signal: AbortSignal): Promise<Verdict> {
  const state = await readSettledBluetoothState(services, signal);
  // Polled: Android may withhold the change broadcast from an app that cannot connect to devices.
  const waitForChange = (waitSignal: AbortSignal) =>
    pollUntil(
      async () => (await readSettledBluetoothState(services, waitSignal)) !== state,
      waitSignal
    );

  switch (state) {
    case 'on':
      return { status: 'pass', measured: { isRadioOn: true } };
    case 'off':
      return {
        ...blockOnSettingOrFault(services, { reason: 'bluetooth_off', page: 'bluetooth' }),
        waitForChange,
      };
    case 'unauthorized':
      return {
        status: 'blocked',
        reason: 'permission_denied',
        openSettings: services.openSettings,
        waitForChange,
      };
    case 'unsupported':
      return { status: 'fail', reason: 'not_detected' };
    default:
      return { status: 'inconclusive' };
  }
}

export async function checkNfc(services: Services): Promise<Verdict> {
  const { isEnabled } = services.nfc;
  if (await isEnabled()) return { status: 'pass', measured: { isRadioOn: true } };
  return blockOnSettingOrFault(services, { reason: 'nfc_off', page: 'nfc', isResolved: isEnabled });
}
