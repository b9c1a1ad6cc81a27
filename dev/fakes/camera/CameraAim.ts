import type { SceneId } from './scenes';

/** A slow sweep, as for a panorama: 80° from side to side in 4 s. */
const SWEEP_SPEED_DEG_PER_SEC = 20;
const SWEEP_AMPLITUDE_DEG = 40;

const TREMOR_AMPLITUDE_DEG = 0.6;
const TREMOR_PERIOD_MS = 1700;

/** Where the user points one side of the phone. */
export class CameraAim {
  /** The angle that earlier sweeps have covered. */
  sweptDeg = 0;
  private sweepStartTimeMs: number | null = null;
  private tremorStartTimeMs: number | undefined;

  constructor(public scene: SceneId) {}

  sweepUntilAborted(signal: AbortSignal): void {
    this.sweepStartTimeMs = Date.now();
    signal.addEventListener('abort', () => {
      this.sweptDeg = this.getTravelDeg();
      this.sweepStartTimeMs = null;
    });
  }

  getDirection(): { yawDeg: number; pitchDeg: number } {
    const phase = ((Math.PI / 2) * this.getTravelDeg()) / SWEEP_AMPLITUDE_DEG;
    const triangleWave = Math.asin(Math.sin(phase)) / (Math.PI / 2);
    this.tremorStartTimeMs ??= Date.now();
    const tremorCycles = (Date.now() - this.tremorStartTimeMs) / TREMOR_PERIOD_MS;
    return {
      // In a corridor the user keeps aiming along it.
      yawDeg: this.scene === 'corridor' ? 0 : SWEEP_AMPLITUDE_DEG * triangleWave,
      pitchDeg: TREMOR_AMPLITUDE_DEG * Math.sin(2 * Math.PI * tremorCycles),
    };
  }

  private getTravelDeg(): number {
    const elapsedMs = Date.now() - (this.sweepStartTimeMs ?? Date.now());
    return this.sweptDeg + (SWEEP_SPEED_DEG_PER_SEC * elapsedMs) / 1000;
  }
}
