import { POWER_LIMITS } from '@probewise/core';

import type { PowerStatus } from '@/services/hardware/hardwareServices';

export type Charger = 'cable' | 'wireless';

/** One drop can be the plug going in. It only doubles the time that power must then hold. */
const MAX_DROP_COUNT = 1;

/** A longer gap between two statuses means that the process was suspended, and saw no drops. */
const MAX_STATUS_GAP_MS = 300;

/** Null while the system does not know. A full battery and a charge limit count as connected. */
export function isPowerConnected({ chargeState, source }: PowerStatus): boolean | null {
  if (source !== null) return source !== 'none';
  return chargeState === 'unknown' ? null : chargeState !== 'unplugged';
}

/** Follows the power that arrives from one kind of charger. */
export class PowerTracker {
  /** `other` is power from before the test, or from another kind of charger. */
  connection: 'none' | 'other' | 'requested' = 'none';
  dropCount = 0;
  /** For how long the requested connection has been observed. */
  connectedMs = 0;
  private wasDisconnected = false;
  private statusTimeMs = 0;

  constructor(private readonly charger: Charger) {}

  /** Reaches 1 when power has held for long enough. A pad has no plug that could be loose. */
  get heldFraction(): number {
    if (this.charger === 'wireless') return Number(this.connection === 'requested');
    return Math.min(1, this.connectedMs / (1000 * POWER_LIMITS.holdSec * (1 + this.dropCount)));
  }

  get isIntermittent(): boolean {
    return this.charger === 'cable' && this.dropCount > MAX_DROP_COUNT;
  }

  addStatus(status: PowerStatus): void {
    const isConnected = isPowerConnected(status);
    if (isConnected === null) return;
    this.wasDisconnected ||= !isConnected;
    const isRequested =
      isConnected && this.wasDisconnected && (status.source ?? this.charger) === this.charger;

    const wasRequested = this.connection === 'requested';
    if (wasRequested && !isRequested) this.dropCount += 1;
    const gapMs = Math.min(Math.abs(Date.now() - this.statusTimeMs), MAX_STATUS_GAP_MS);
    this.statusTimeMs = Date.now();
    this.connectedMs = wasRequested && isRequested ? this.connectedMs + gapMs : 0;
    if (isRequested) this.connection = 'requested';
    else this.connection = isConnected ? 'other' : 'none';
  }
}
