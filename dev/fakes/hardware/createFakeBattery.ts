import type { BatteryHealth, ChargeState } from '@probewise/core';

import { chargingStep, getCharger, type Charger } from '@/diagnostics/connectivity/chargingStep';
import type { BatteryService, PowerStatus } from '@/services/hardware/hardwareServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { performActivity } from './performActivity';

const CHARGERS = {
  cable: { component: 'charging_wired', caption: 'Plugging in the cable' },
  wireless: { component: 'charging_wireless', caption: 'Placing the phone on a pad' },
} as const;

export function createFakeBattery(phone: SimulatedPhone) {
  const isAndroid = phone.spec.info.platform === 'android';
  const state = {
    level: 0.78,
    isLowPowerMode: false,
    health: 'good' as BatteryHealth,
    connectedCharger: null as Charger | null,
    /** What the system reports while power arrives. */
    connectedChargeState: 'charging' as ChargeState,
    /** What the user connects when asked for each kind; null when they have none. */
    chosenChargers: { cable: 'cable', wireless: 'wireless' } as Record<Charger, Charger | null>,
  };

  function readPowerStatus(): PowerStatus {
    const charger = state.connectedCharger;
    const source =
      charger !== null && phone.isWorking(CHARGERS[charger].component) ? charger : 'none';
    const chargeState = source === 'none' ? 'unplugged' : state.connectedChargeState;
    return {
      chargeState: phone.isWorking('battery') ? chargeState : 'unknown',
      source: isAndroid ? source : null,
    };
  }

  const service: BatteryService = {
    getLevel: () => Promise.resolve(phone.isWorking('battery') ? state.level : null),
    getPowerStatus: () => Promise.resolve(readPowerStatus()),
    getCondition: () =>
      Promise.resolve(
        isAndroid ? { health: state.health, cycleCount: 312 } : { health: null, cycleCount: null }
      ),
    isLowPowerMode: () => Promise.resolve(state.isLowPowerMode),
  };

  const userScript = defineUserScript(chargingStep, {
    async performStep({ testKeys, tapButton, waitFor }) {
      const requestedCharger = getCharger(testKeys);
      const charger = state.chosenChargers[requestedCharger];
      if (!phone.components.has(CHARGERS[requestedCharger].component)) return tapButton('noCoil');
      if (charger === null) return tapButton('noCharger');

      if (state.connectedCharger !== null) {
        await performActivity(
          phone,
          'Disconnecting the charger',
          waitFor(USER_DURATIONS_MS.gesture)
        );
        state.connectedCharger = null;
      }
      await performActivity(phone, CHARGERS[charger].caption, waitFor(USER_DURATIONS_MS.charger));
      state.connectedCharger = charger;
      await tapButton('connected');
    },
  });

  return { service, userScript, state };
}
