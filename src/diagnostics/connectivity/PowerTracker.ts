import { POWER_LIMITS } from '@probewise/core';

import type { PowerStatus } from '@/services/hardware/hardwareServices';

export type Charger = 'cable' | 'wireless';

/** One drop can be the plug going in. It only doubles the time that power must then hold. */
const MAX_DROP_COUNT = 1;

/** Null while the system does not know. A full battery and a charge limit count as connected. */
function isPowerConnected({ chargeState, source }: PowerStatus): boolean | null {
  if (source !== null) return source !== 'none';
  return chargeState === 'unknown' ? null : chargeState !== 'unplugged';
}

/** Follows the power that arrives from one kind of charger. */
export class PowerTracker {
  /** `other` is power from before the test, or from another kind of charger. */
  connection: 'none' | 'other' | 'requested' = 'none';
  dropCount = 0;
  private wasDisconnected = false;
  private connectionTimeMs = 0;

  constructor(private readonly charger: Charger) {}

  get connectedMs(): number {
    return this.connection === 'requested' ? Date.now() - this.connectionTimeMs : 0;
  }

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
    if (!wasRequested) this.connectionTimeMs = Date.now();
    if (isRequested) this.connection = 'requested';
    else this.connection = isConnected ? 'other' : 'none';
  }
}
