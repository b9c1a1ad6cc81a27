import type { Measured } from '@probewise/core';

import type { PowerStatus } from '@/services/hardware/hardwareServices';
import type { Services } from '@/services/services';
import { readWithRetries } from '@/utils/polling';

import type { Verdict } from '../runner/verdict';

function isValidLevel(level: number | null): level is number {
  return level !== null && level >= 0 && level <= 1;
}

export async function checkBatteryLevel(
  { battery }: Services,
  signal: AbortSignal
): Promise<Verdict> {
  const level = await readWithRetries(battery.getLevel, isValidLevel, signal);
  if (!isValidLevel(level)) return { status: 'fail', reason: 'battery_unreadable' };

  const { health, cycleCount } = await battery.getCondition();
  const measured = {
    batteryPercent: Math.round(100 * level),
    ...(health !== null && { batteryHealth: health }),
    ...(cycleCount !== null && { batteryCycleCount: cycleCount }),
  };
  if (health === null || health === 'good') return { status: 'pass', measured };
  return health === 'overheated' || health === 'cold'
    ? { status: 'blocked', reason: 'battery_temperature', measured }
    : { status: 'fail', reason: 'battery_faulty', measured };
}

export function summarizePowerStatus({ chargeState, source }: PowerStatus): Measured {
  if (source === null || source === 'none') return { chargeState };
  // Some vendors report "discharging" while a charge limit holds the level.
  return { chargeState: chargeState === 'unplugged' ? 'paused' : chargeState, powerSource: source };
}

function isStateKnown({ chargeState }: PowerStatus): boolean {
  return chargeState !== 'unknown';
}

export async function checkChargingState(
  { battery }: Services,
  signal: AbortSignal
): Promise<Verdict> {
  const status = await readWithRetries(battery.getPowerStatus, isStateKnown, signal);
  return isStateKnown(status)
    ? { status: 'pass', measured: summarizePowerStatus(status) }
    : { status: 'fail', reason: 'charge_state_unknown' };
}
