import type { BatteryHealth, ChargeState } from '@probewise/core';

import { cableStep, padStep, type ChargingInput } from '@/diagnostics/connectivity/chargingSteps';
import type { Charger } from '@/diagnostics/connectivity/PowerTracker';
import type { BatteryService, PowerStatus } from '@/services/hardware/hardwareServices';

import { defineUserScript, USER_DURATIONS_MS, type UserContext } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { performActivity } from './performActivity';

export const INITIAL_BATTERY_LEVEL = 0.78;

const CHARGERS = {
  cable: { accessory: 'cable', component: 'charging_wired', caption: 'Plugging in the cable' },
  wireless: {
    accessory: 'pad',
    component: 'charging_wireless',
    caption: 'Placing the phone on a pad',
  },
} as const;

export function createFakeBattery(phone: SimulatedPhone) {
  const isAndroid = phone.spec.info.platform === 'android';
  const state = {
    level: INITIAL_BATTERY_LEVEL,
    doesLevelReadHang: false,
    isLowPowerMode: false,
    health: 'good' as BatteryHealth,
    connectedCharger: null as Charger | null,
    /** What the system reports while power arrives. */
    connectedChargeState: 'charging' as ChargeState,
    /** What the user connects when asked for each kind. */
    chosenChargers: { cable: 'cable', wireless: 'wireless' } as Record<Charger, Charger>,
    isCableFaulty: false,
    /** False for a port that senses the plug while the battery discharges. */
    doesPortCharge: true,
    /** A loose port makes and breaks its contact in this rhythm. */
    portCycle: null as { onMs: number; offMs: number } | null,
  };

  let connectionTimeMs = 0;

  function hasCableContact(): boolean {
    const { onMs, offMs } = state.portCycle ?? { onMs: 1, offMs: 0 };
    return !state.isCableFaulty && (Date.now() - connectionTimeMs) % (onMs + offMs) < onMs;
  }

  function readPowerStatus(): PowerStatus {
    const charger = state.connectedCharger;
    const hasContact = charger === 'wireless' || (charger === 'cable' && hasCableContact());
    const source = hasContact && phone.isWorking(CHARGERS[charger].component) ? charger : 'none';
    const isDischarging = source === 'none' || (source === 'cable' && !state.doesPortCharge);
    const chargeState = isDischarging ? 'unplugged' : state.connectedChargeState;
    return {
      chargeState: phone.isWorking('battery') ? chargeState : 'unknown',
      source: isAndroid ? source : null,
    };
  }

  const service: BatteryService = {
    getLevel: () =>
      state.doesLevelReadHang
        ? new Promise(() => undefined)
        : Promise.resolve(phone.isWorking('battery') ? state.level : null),
    getPowerStatus: () => Promise.resolve(readPowerStatus()),
    getCondition: () =>
      Promise.resolve(
        isAndroid ? { health: state.health, cycleCount: 312 } : { health: null, cycleCount: null }
      ),
    isLowPowerMode: () => Promise.resolve(state.isLowPowerMode),
  };

  async function connectCharger(
    requestedCharger: Charger,
    { tapButton, waitFor }: UserContext<unknown, ChargingInput>
  ): Promise<void> {
    const { accessory, component } = CHARGERS[requestedCharger];
    if (!phone.components.has(component)) return tapButton('noCoil');
    if (phone.missingAccessories.has(accessory)) return tapButton('noCharger');

    if (state.connectedCharger !== null) {
      await performActivity(phone, 'Disconnecting the charger', waitFor(USER_DURATIONS_MS.gesture));
      state.connectedCharger = null;
    }
    const charger = state.chosenChargers[requestedCharger];
    await performActivity(phone, CHARGERS[charger].caption, waitFor(USER_DURATIONS_MS.charger));
    state.connectedCharger = charger;
    connectionTimeMs = Date.now();
    await tapButton('connected');
  }

  const userScripts = [
    defineUserScript(cableStep, {
      performStep: context => connectCharger('cable', context),
      async answerPrompt(_prompt, { waitFor }) {
        await performActivity(phone, 'Trying another cable', waitFor(USER_DURATIONS_MS.charger));
        state.isCableFaulty = false;
        return 'fail' as const;
      },
    }),
    defineUserScript(padStep, { performStep: context => connectCharger('wireless', context) }),
  ];

  return { service, userScripts, state };
}
