import { LENS_KEYS, type LensKey } from '@/diagnostics/camera/lenses';
import type {
  CameraFrame,
  CameraPreviewService,
  CameraProbeService,
  OpenStatus,
} from '@/services/camera/cameraServices';
import { raceWithAbort, waitForDuration } from '@/utils/async';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

import { createPreviewView } from './createPreviewView';
import { describeLens, LENS_IDS } from './lensDescriptors';
import { FRAME_SIZE, getLumaFrame, type LumaPattern } from './lumaFrames';
import { drawScene, drawSolidColor } from './sceneDrawings';

const OPEN_DURATION_MS = 600;
const FOCUS_DURATION_MS = 300;
const FRAME_INTERVAL_MS = 33;
const FOCUSED_POSITION = 0.7;

type LensFault = 'black' | 'flat' | 'stripes' | 'static' | 'frozen' | 'noFrames' | 'refused';

interface Capture {
  holder: 'probe' | 'preview';
  lensKey: LensKey;
  isStreaming: boolean;
  controller: AbortController;
}

/** The lenses and the torch of a simulated phone. */
export class FakeCameraHardware {
  /** A broken lens without an entry is black. */
  faults: Partial<Record<LensKey, LensFault>> = {};
  /** Another app holds the camera, or has taken it. */
  isBusy = false;
  /** How long the system lists no lens, from the first request. */
  emptyListMs = 0;
  isOverheated = false;
  canLockFocus = true;
  hasEmittedLight = false;
  /** Whether a person who watches the picture has seen it go out of focus. */
  hasFocusMoved = false;

  private capture: Capture | null = null;
  private firstListTimeMs: number | undefined;
  private frameIndex = 0;
  private lensPosition = FOCUSED_POSITION;
  private stopTorch: Unsubscribe | null = null;
  private readonly captureChanges = createEmitter();
  private readonly focusLocks = createEmitter<{ lensPosition: number }>();

  constructor(private readonly phone: SimulatedPhone) {}

  readonly probeService: CameraProbeService = {
    listLenses: () =>
      Promise.resolve(
        LENS_KEYS.filter(key => this.phone.components.has(key) && !this.isListEmpty())
          .map(key => describeLens(this.phone, key))
          .map(lens => (this.isOverheated ? { ...lens, isTorchAvailable: false } : lens))
      ),
    openLens: lensId =>
      this.startCapture(
        'probe',
        LENS_KEYS.find(key => LENS_IDS[key] === lensId)
      ),
    closeLens: () => this.stopCapture(),
    readFrame: () => Promise.resolve(this.readFrame()),
    wasInterrupted: () => Promise.resolve(this.isBusy || !this.phone.isForeground),
    startAutofocus: () => {
      const emitLock = () => this.focusLocks.emit({ lensPosition: FOCUSED_POSITION });
      if (this.canLockFocus) setTimeout(emitLock, FOCUS_DURATION_MS);
      return Promise.resolve();
    },
    subscribeToFocusLock: this.focusLocks.subscribe,
    // A stuck actuator still reports focus locks; only the picture reveals it.
    setLensPosition: lensPosition => {
      if (this.phone.isWorking('autofocus')) this.lensPosition = lensPosition;
      this.hasFocusMoved ||= this.lensPosition !== FOCUSED_POSITION;
      return Promise.resolve();
    },
  };

  readonly previewService: CameraPreviewService = {
    View: createPreviewView(this.captureChanges.subscribe, () =>
      this.capture?.holder === 'preview' && this.capture.isStreaming
        ? this.drawPicture(this.capture.lensKey)
        : null
    ),
    openPreview: async ({ facing, lensName }, signal) => {
      const defaultKey = facing === 'front' ? 'camera_front' : 'camera_main';
      const lensKey = LENS_KEYS.find(key => key === lensName) ?? defaultKey;
      return (await raceWithAbort(this.startCapture('preview', lensKey), signal, 0)) === 'opened';
    },
    closePreview: () => this.stopCapture(),
    setTorch: isOn => this.setTorch(isOn && this.capture?.holder === 'preview'),
  };

  private isListEmpty(): boolean {
    this.firstListTimeMs ??= Date.now();
    return Date.now() - this.firstListTimeMs < this.emptyListMs;
  }

  private getFault(lensKey: LensKey): LensFault | null {
    return this.faults[lensKey] ?? (this.phone.isWorking(lensKey) ? null : 'black');
  }

  private getPattern(lensKey: LensKey): LumaPattern {
    const fault = this.getFault(lensKey);
    if (fault === 'noFrames' || fault === 'refused') return 'black';
    if (fault !== null && fault !== 'frozen') return fault;
    return this.lensPosition === FOCUSED_POSITION ? 'sharp' : 'blurred';
  }

  private drawPicture(lensKey: LensKey): string {
    const pattern = this.getPattern(lensKey);
    if (pattern === 'sharp' || pattern === 'blurred')
      return drawScene(lensKey, pattern === 'blurred');
    return drawSolidColor(pattern === 'black' ? 'black' : 'gray');
  }

  private setTorch(isOn: boolean): void {
    this.stopTorch?.();
    const isLit = isOn && this.phone.isWorking('flash');
    this.stopTorch = isLit ? this.phone.startActivity('Torch on') : null;
    this.hasEmittedLight ||= isLit;
  }

  private async startCapture(
    holder: Capture['holder'],
    lensKey: LensKey | undefined
  ): Promise<OpenStatus> {
    if (this.capture !== null) {
      throw new Error(`${holder} opened a camera while the ${this.capture.holder} held one`);
    }
    if (lensKey === undefined || this.getFault(lensKey) === 'refused') return 'refused';
    if (this.isBusy) return 'busy';

    const capture = { holder, lensKey, isStreaming: false, controller: new AbortController() };
    const { signal } = capture.controller;
    signal.addEventListener('abort', this.phone.startActivity('Camera on'));
    this.capture = capture;
    this.hasEmittedLight = false;
    await waitForDuration(OPEN_DURATION_MS, signal);
    capture.isStreaming = true;
    this.captureChanges.emit();
    return 'opened';
  }

  private stopCapture(): Promise<void> {
    this.setTorch(false);
    this.capture?.controller.abort();
    this.capture = null;
    this.lensPosition = FOCUSED_POSITION;
    this.captureChanges.emit();
    return Promise.resolve();
  }

  private readFrame(): CameraFrame | null {
    if (this.capture?.holder !== 'probe' || this.isBusy) return null;
    const { lensKey } = this.capture;
    const fault = this.getFault(lensKey);
    if (fault === 'noFrames') return null;
    this.frameIndex += 1;
    return {
      ...FRAME_SIZE,
      luma: getLumaFrame(this.getPattern(lensKey), fault === 'frozen' ? 0 : this.frameIndex),
      imageUri: `data:image/svg+xml;base64,${btoa(this.drawPicture(lensKey))}`,
      rotationDeg: 0,
      timestampMs: this.frameIndex * FRAME_INTERVAL_MS,
    };
  }
}
