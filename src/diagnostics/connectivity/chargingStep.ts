import type { TestKey } from '@probewise/core';

import type { PowerStatus } from '@/services/hardware/hardwareServices';
import { waitForDuration } from '@/utils/async';

import { summarizePowerStatus } from '../hardware/batteryChecks';
import type { Step, StepContext } from '../runner/step';
import type { Verdict, Verdicts } from '../runner/verdict';

/** Polled, because Android sends no battery events to an app in the background. */
const POLL_INTERVAL_MS = 200;

export type Charger = 'cable' | 'wireless';

/**
 * - `disconnect`: power from before the test, or from another kind of charger, is connected.
 * - `connect`: the user has yet to connect the charger.
 * - `detect`: the user says that it is connected. Only this stage counts towards the timeout.
 * - `confirm`: power has arrived, and the system does not say from which kind of charger.
 */
export type ChargingStage = 'disconnect' | 'connect' | 'detect' | 'confirm' | 'done';

export interface ChargingProgress {
  charger: Charger;
  stage: ChargingStage;
  batteryLevel: number | null;
}

export type ChargingInput = 'connected' | 'noCharger' | 'noCoil';

type Context = StepContext<ChargingProgress, ChargingInput>;

export function getCharger(testKeys: readonly TestKey[]): Charger {
  return testKeys.includes('charging_wired') ? 'cable' : 'wireless';
}

/** Null while the system does not know. A full battery and a charge limit count as connected. */
function isPowerConnected({ chargeState, source }: PowerStatus): boolean | null {
  if (source !== null) return source !== 'none';
  return chargeState === 'unknown' ? null : chargeState !== 'unplugged';
}

function determineStage(
  status: PowerStatus,
  charger: Charger,
  { wasDisconnected, isConfirmed }: { wasDisconnected: boolean; isConfirmed: boolean }
): ChargingStage {
  if (isPowerConnected(status) !== true) return isConfirmed ? 'detect' : 'connect';
  if (!wasDisconnected) return 'disconnect';
  if (status.source === null) return isConfirmed ? 'done' : 'confirm';
  return status.source === charger ? 'done' : 'disconnect';
}

/** Android does not say whether a phone has a coil, so only the user can turn a timeout into a failure. */
const UNKNOWN_COIL_VERDICT: Verdict = {
  status: 'blocked',
  reason: 'charging_coil_unknown',
  failure: { status: 'fail', method: 'manual' },
};

async function watchCharger(
  { services: { battery, device }, signal, reportProgress, waitUntimed }: Context,
  charger: Charger,
  inputs: Set<ChargingInput>
): Promise<Verdict> {
  const batteryLevel = await battery.getLevel();
  let status = await battery.getPowerStatus();
  let wasDisconnected = false;
  let stage: ChargingStage | null = null;

  while (!signal.aborted) {
    if (inputs.has('noCharger')) return { status: 'skipped', reason: 'charger_missing' };
    if (inputs.has('noCoil')) return { status: 'unsupported' };

    wasDisconnected ||= isPowerConnected(status) === false;
    const previousStage: ChargingStage | null = stage;
    stage = determineStage(status, charger, {
      wasDisconnected,
      isConfirmed: inputs.has('connected'),
    });
    if (stage !== previousStage) reportProgress({ charger, stage, batteryLevel });
    if (stage === 'done') return { status: 'pass', measured: summarizePowerStatus(status) };
    if (stage === 'disconnect') inputs.delete('connected');

    const nextStatus = waitForDuration(POLL_INTERVAL_MS, signal).then(battery.getPowerStatus);
    status = await (stage === 'detect' ? nextStatus : waitUntimed(nextStatus));
  }
  const isCoilUnknown = charger === 'wireless' && device.info.platform === 'android';
  return isCoilUnknown && stage === 'detect' ? UNKNOWN_COIL_VERDICT : { status: 'inconclusive' };
}

export const chargingStep: Step<ChargingProgress, ChargingInput> = {
  id: 'charging',
  testKeys: ['charging_wired', 'charging_wireless'],
  isSequential: true,
  async runProcedure(context): Promise<Verdicts> {
    const charger = getCharger(context.testKeys);
    const inputs = new Set<ChargingInput>();
    const unsubscribe = context.subscribeToInput(input => inputs.add(input));
    const verdict = await watchCharger(context, charger, inputs).finally(unsubscribe);
    return charger === 'cable' ? { charging_wired: verdict } : { charging_wireless: verdict };
  },
};
