import { POWER_LIMITS } from '@probewise/core';

import type { PowerStatus } from '@/services/hardware/hardwareServices';
import { observeUntil, waitForDuration } from '@/utils/async';

import { summarizePowerStatus } from '../hardware/batteryChecks';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { isPowerConnected, PowerTracker, type Charger } from './PowerTracker';

/** Polled, because Android sends no battery events to an app in the background. */
const POLL_INTERVAL_MS = 100;

/** A system reports `charging` some seconds after it reports the plug. */
const CHARGE_START_TIMEOUT_MS = 6000;

const CHARGER_TESTS = {
  cable: { testKey: 'charging_wired', missingReason: 'charger_missing' },
  wireless: { testKey: 'charging_wireless', missingReason: 'pad_missing' },
} as const;

export interface ChargingProgress extends Pick<PowerTracker, 'connection' | 'heldFraction'> {
  /** Whether the user has said that the charger is connected. */
  isConfirmed: boolean;
  batteryLevel: number | null;
}

export type ChargingInput = 'connected' | 'noCharger' | 'noCoil';

type Context = StepContext<ChargingProgress, ChargingInput>;

/** Null while the power has neither passed nor raised a suspicion. */
function judgePower(
  charger: Charger,
  tracker: PowerTracker,
  status: PowerStatus,
  { batteryLevel, isConfirmed }: ChargingProgress
): Verdict | null {
  const measured = {
    ...summarizePowerStatus(status),
    ...(charger === 'cable' && { powerDropCount: tracker.dropCount }),
  };
  if (tracker.isIntermittent) return { status: 'suspect', reason: 'power_intermittent', measured };
  if (tracker.heldFraction < 1) return null;

  // A charge limit explains a paused charge only at a known level.
  const mustCharge =
    charger === 'cable' && 100 * (batteryLevel ?? 0) < POWER_LIMITS.minChargeLimitPercent;
  if (mustCharge && measured.chargeState === 'paused') {
    const isOverdue = tracker.connectedMs >= CHARGE_START_TIMEOUT_MS;
    return isOverdue ? { status: 'suspect', reason: 'not_charging', measured } : null;
  }
  // iOS does not say which kind of charger the power comes from, so there the user does.
  return status.source !== null || isConfirmed ? { status: 'pass', measured } : null;
}

function createNoPowerPrompt(
  { services }: Context,
  charger: Charger,
  status: PowerStatus
): Verdict {
  if (isPowerConnected(status) === null)
    return { status: 'blocked', reason: 'power_status_unknown' };
  const prompt = { status: 'suspect', faultReason: 'timeout' } as const;
  if (charger === 'cable') return { ...prompt, reason: 'cable_no_power' };
  // Android does not say whether a device has a coil.
  return services.device.info.platform === 'android'
    ? { ...prompt, reason: 'charging_coil_unknown', canBeAbsent: true }
    : { ...prompt, reason: 'pad_no_power' };
}

async function watchCharger(context: Context, charger: Charger): Promise<void> {
  const { services, signal, reportVerdict, subscribeToInput } = context;
  const { testKey, missingReason } = CHARGER_TESTS[charger];
  const inputs = new Set<ChargingInput>();
  void observeUntil(subscribeToInput, signal, input => {
    inputs.add(input);
    if (input === 'noCharger') reportVerdict(testKey, { status: 'skipped', reason: missingReason });
    if (input === 'noCoil') {
      reportVerdict(testKey, {
        status: 'unsupported',
        method: 'manual',
        reason: 'declared_absent',
      });
    }
    return false;
  });

  const batteryLevel = await services.battery.getLevel();
  const tracker = new PowerTracker(charger);
  let status = await services.battery.getPowerStatus();
  context.reportProvisionalVerdict(testKey, createNoPowerPrompt(context, charger, status));
  while (!signal.aborted) {
    tracker.addStatus(status);
    const { connection, heldFraction } = tracker;
    if (connection === 'other') inputs.delete('connected');
    if (connection === 'other' && charger === 'cable') context.showInstruction('reconnectCable');
    const progress = {
      connection,
      heldFraction,
      batteryLevel,
      isConfirmed: inputs.has('connected'),
    };
    context.reportProgress(progress);

    const verdict = judgePower(charger, tracker, status, progress);
    if (verdict !== null) reportVerdict(testKey, verdict);
    else if (connection === 'requested') context.withdrawPrompt(testKey);

    // The timeout counts only while no power comes from a charger that the user says is connected.
    const isTimed = progress.isConfirmed && connection === 'none';
    const nextStatus = waitForDuration(POLL_INTERVAL_MS, signal).then(
      services.battery.getPowerStatus
    );
    status = await (isTimed ? nextStatus : context.waitUntimed(nextStatus));
  }
}

export const cableStep: Step<ChargingProgress, ChargingInput> = {
  id: 'cable',
  stage: 'accessories',
  getInstruction: () => 'connectCable',
  runProcedure: context => watchCharger(context, 'cable'),
};

export const padStep: Step<ChargingProgress, ChargingInput> = {
  id: 'pad',
  stage: 'accessories',
  getInstruction: () => 'connectPad',
  runProcedure: context => watchCharger(context, 'wireless'),
};
