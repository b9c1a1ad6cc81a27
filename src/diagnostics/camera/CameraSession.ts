import type { CameraFrame, OpenStatus } from '@/services/camera/cameraServices';
import { raceWithAbort, runInScope, waitForDuration } from '@/utils/async';

import type { StepContext } from '../runner/step';
import type { Prompt } from '../runner/verdict';

import type { Lens } from './lenses';
import type { PictureAssessment } from './PictureAnalyzer';

const FRAME_INTERVAL_MS = 40;
const FRAME_TIMEOUT_MS = 500;

/** The previous holder of a camera may still be releasing it. */
const BUSY_RETRY_DELAY_MS = 500;

export const OPEN_FAILURE_PROMPTS = {
  busy: { status: 'blocked', reason: 'interrupted' },
  // Vendors keep some working lenses from apps, so a refusal alone is no evidence of a fault.
  refused: { status: 'suspect', reason: 'lens_unavailable' },
} satisfies Partial<Record<OpenStatus, Prompt>>;

export interface LensProgress {
  lens?: Lens;
  /** The latest frames of `lens`, oldest first. */
  frames: readonly CameraFrame[];
  /** What keeps `lens` from passing, while it is measured. */
  finding?: Pick<PictureAssessment, 'reason' | 'regions'>;
  isTorchOn?: boolean;
}

export type LensContext = StepContext<LensProgress>;

/** Holds one lens at a time, and keeps it open from one test to the next. */
export class CameraSession {
  private heldLensId: string | null = null;
  private progress: LensProgress = { frames: [] };

  constructor(readonly context: LensContext) {}

  updateProgress(changes: Partial<LensProgress>): void {
    this.progress = { ...this.progress, ...changes };
    this.context.reportProgress(this.progress);
  }

  /** Resolves to `busy` when `signal` aborts first. */
  async openLens(lens: Lens, signal: AbortSignal): Promise<OpenStatus> {
    if (this.heldLensId === lens.id && !(await this.wasInterrupted())) return 'opened';
    await this.closeLens();
    this.updateProgress({ lens, frames: [] });

    const { cameraProbe } = this.context.services;
    const requestLens = async () =>
      signal.aborted ? null : raceWithAbort(cameraProbe.openLens(lens.id), signal, 0);
    this.heldLensId = lens.id;
    let status = await requestLens();
    if (status === 'busy') {
      status = await waitForDuration(BUSY_RETRY_DELAY_MS, signal).then(requestLens);
    }
    if (status !== 'opened') await this.closeLens();
    return status ?? 'busy';
  }

  /** Also switches the torch off, and restores the focus and the exposure. */
  async closeLens(): Promise<void> {
    if (this.heldLensId === null) return;
    this.heldLensId = null;
    await this.context.services.cameraProbe.closeLens();
  }

  wasInterrupted(): Promise<boolean> {
    return this.context.services.cameraProbe.wasInterrupted();
  }

  /**
   * Shows each new frame until `isComplete` accepts one. Resolves to null after `timeoutMs`, or when
   * the system takes the lens away.
   */
  async pollFrames(
    signal: AbortSignal,
    timeoutMs: number,
    isComplete: (frame: CameraFrame) => boolean = () => false
  ): Promise<CameraFrame | null> {
    const deadlineMs = Date.now() + timeoutMs;
    while (!signal.aborted && Date.now() < deadlineMs) {
      const frame = await this.context.services.cameraProbe.readFrame();
      if (frame !== null) {
        this.updateProgress({ frames: [...this.progress.frames.slice(-1), frame] });
        if (isComplete(frame)) return frame;
      } else if (await this.wasInterrupted()) {
        return null;
      }
      await waitForDuration(FRAME_INTERVAL_MS, signal);
    }
    return null;
  }

  /** Applies `measureFrame` to the next frame. Resolves to NaN when none arrives. */
  async measureNextFrame(signal: AbortSignal, measureFrame: (frame: CameraFrame) => number) {
    const frame = await this.pollFrames(signal, FRAME_TIMEOUT_MS, () => true);
    return frame === null ? NaN : measureFrame(frame);
  }

  /** Runs `task` while the full preview shows `lens`. Resolves to false when it did not open. */
  async runWithPreview({ previewTarget }: Lens, signal: AbortSignal, task: () => Promise<void>) {
    if (previewTarget === null || signal.aborted) return false;
    const { cameraPreview } = this.context.services;
    await this.closeLens();
    try {
      const hasStarted = await runInScope(signal, scopeSignal =>
        cameraPreview.openPreview(previewTarget, scopeSignal)
      );
      if (hasStarted) await task();
      return hasStarted;
    } finally {
      await cameraPreview.closePreview();
    }
  }
}
