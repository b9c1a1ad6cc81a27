import type { Reason } from '@probewise/core';

import type { CellularStatus } from '@/services/connectivity/connectivityServices';
import type { Services } from '@/services/services';
import { observeWithTimeout } from '@/utils/async';

import { createSettingPrompt } from '../common/createSettingPrompt';
import type { Verdict } from '../runner/verdict';

import { isRegisteredWithSim } from './cellularStatus';

const BLUETOOTH_START_TIMEOUT_MS = 8000;

/** Nearby devices advertise at least once a second. */
const BLUETOOTH_SCAN_MS = 2000;

const REASONS_BY_SIM_STATE: Record<CellularStatus['simState'], Reason> = {
  absent: 'sim_absent',
  locked: 'sim_locked',
  ready: 'cellular_no_service',
  unknown: 'sim_or_service_missing',
};

export async function checkWifi(services: Services): Promise<Verdict> {
  return (await services.network.isWifiJoined())
    ? { status: 'pass', measured: { isWifiJoined: true } }
    : createSettingPrompt(services, 'wifi_not_joined', 'wifi');
}

export async function checkCellularNetwork(services: Services): Promise<Verdict> {
  const status = await services.cellular.getStatus();
  const simState = status.simState === 'ready' ? 'ready' : 'unknown';
  return isRegisteredWithSim(status)
    ? { status: 'pass', measured: { isCellularRegistered: true, simState } }
    : createSettingPrompt(services, REASONS_BY_SIM_STATE[status.simState], 'mobileNetwork');
}

export async function checkBluetooth(services: Services, signal: AbortSignal): Promise<Verdict> {
  const { bluetooth, openSettings } = services;
  const state = await observeWithTimeout(
    bluetooth.subscribeToState,
    signal,
    BLUETOOTH_START_TIMEOUT_MS,
    value => value !== 'unknown'
  );
  switch (state) {
    case 'on': {
      // Any advertisement proves the antenna. Silence proves nothing, and leaves a status-only pass.
      const isAdvertisementHeard =
        (await observeWithTimeout(
          bluetooth.subscribeToAdvertisements,
          signal,
          BLUETOOTH_SCAN_MS
        )) !== null;
      const reason = isAdvertisementHeard ? 'advertisement_heard' : undefined;
      return { status: 'pass', reason, measured: { isRadioOn: true, isAdvertisementHeard } };
    }
    case 'unauthorized':
      return { status: 'blocked', reason: 'permission_denied', openSettings };
    case 'unsupported':
      return { status: 'suspect', reason: 'not_detected', canBeAbsent: true, isPartSpecific: true };
    case 'off':
      return createSettingPrompt(services, 'bluetooth_off', 'bluetooth');
    default:
      return createSettingPrompt(services, 'bluetooth_not_started', 'bluetooth');
  }
}

export async function checkNfc(services: Services): Promise<Verdict> {
  // iOS has no switch and no state to read: it only lists the chip.
  if (services.device.info.platform === 'ios') return { status: 'pass' };
  return (await services.nfc.isEnabled())
    ? { status: 'pass', measured: { isRadioOn: true } }
    : createSettingPrompt(services, 'nfc_off', 'nfc');
}
