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

import { CameraAim } from './CameraAim';
import { createPreviewView } from './createPreviewView';
import { describeLens, getFieldOfViewDeg, LENS_IDS } from './lensDescriptors';
import type { PictureDefect } from './pictureDefects';
import { renderLuma, type DeadPattern, type Shot } from './renderLuma';
import { renderSvg } from './renderSvg';

const OPEN_DURATION_MS = 600;
const FOCUS_DURATION_MS = 300;
const FRAME_INTERVAL_MS = 33;
const FOCUSED_POSITION = 0.7;

/** The frames that are already in the pipeline when the torch is switched. */
const TORCH_LATENCY_MS = 70;

/** Of the frame's height: a lens at the end of its travel, and a fixed macro lens aimed at a room. */
const DEFOCUS_RADIUS_FRACTION = 0.02;
const MACRO_RADIUS_FRACTION = 0.01;

type LensFault = 'black' | 'flat' | 'stripes' | 'static' | 'frozen' | 'noFrames' | 'refused';

interface Capture {
  holder: 'probe' | 'preview';
  lensKey: LensKey;
  /** Set once the camera streams. The preview and a frozen lens keep showing it. */
  firstPicture?: Shot | DeadPattern;
  controller: AbortController;
}

/** The lenses and the torch of a simulated phone. */
export class FakeCameraHardware {
  /** A broken lens without an entry is black. */
  faults: Partial<Record<LensKey, LensFault>> = {};
  readonly defects = new Set<{ lensKey: LensKey; defect: PictureDefect }>();
  /** Of the frame's height. */
  blurRadiusFractions: Partial<Record<LensKey, number>> = { camera_extra: MACRO_RADIUS_FRACTION };
  readonly aims = { back: new CameraAim('room'), front: new CameraAim('portrait') };
  /** Daylight outshines the torch in the picture, though a person still sees the light. */
  isInDaylight = false;
  /** Another app holds the camera, or has taken it. */
  isBusy = false;
  /** How long the system lists no lens, from the first request. */
  emptyListMs = 0;
  isOverheated = false;
  canLockFocus = true;
  /** Without it, the system ignores `setLensPosition`. */
  hasManualFocus = true;

  hasEmittedLight = false;
  /** Whether a person who aims the preview near and far sees it refocus. */
  hasPreviewRefocused = false;
  /** The last picture that the screen showed, if it was a live scene. */
  shownShot: Shot | null = null;

  private capture: Capture | null = null;
  private firstListTimeMs: number | undefined;
  private frameIndex = 0;
  private frameTimeMs = -Infinity;
  private torchSwitchTimeMs = -Infinity;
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
          .map(lens => ({
            ...lens,
            hasManualFocus: lens.hasManualFocus && this.hasManualFocus,
            isTorchAvailable: lens.isTorchAvailable && !this.isOverheated,
          }))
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
      if (this.hasManualFocus && this.phone.isWorking('autofocus')) {
        this.lensPosition = lensPosition;
      }
      return Promise.resolve();
    },
    lockExposure: () => Promise.resolve(),
    setTorch: isOn => {
      this.setTorch(isOn && this.capture?.holder === 'probe');
      return Promise.resolve();
    },
  };

  readonly previewService: CameraPreviewService = {
    View: createPreviewView(this.captureChanges.subscribe, () =>
      this.capture?.holder === 'preview' && this.capture.firstPicture !== undefined
        ? renderSvg(this.capture.firstPicture)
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

  private takePicture(lensKey: LensKey): Shot | DeadPattern {
    const fault = this.getFault(lensKey);
    if (fault === 'noFrames' || fault === 'refused') return 'black';
    if (fault !== null && fault !== 'frozen') return fault;

    const aim = this.aims[lensKey === 'camera_front' ? 'front' : 'back'];
    const isTorchOn = this.stopTorch !== null;
    const isSwitching = Date.now() - this.torchSwitchTimeMs < TORCH_LATENCY_MS;
    return {
      ...aim.getDirection(),
      scene: aim.scene,
      fieldOfViewDeg: getFieldOfViewDeg(lensKey),
      blurRadiusFraction:
        (this.blurRadiusFractions[lensKey] ?? 0) +
        (this.lensPosition === FOCUSED_POSITION ? 0 : DEFOCUS_RADIUS_FRACTION),
      isTorchLit: isTorchOn !== isSwitching && !this.isInDaylight,
      defects: [...this.defects].flatMap(entry => (entry.lensKey === lensKey ? entry.defect : [])),
    };
  }

  private setTorch(isOn: boolean): void {
    const isLit = isOn && this.phone.isWorking('flash');
    if (isLit === (this.stopTorch !== null)) return;
    this.stopTorch?.();
    this.stopTorch = isLit ? this.phone.startActivity('Torch on') : null;
    this.torchSwitchTimeMs = Date.now();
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

    const capture: Capture = { holder, lensKey, controller: new AbortController() };
    const { signal } = capture.controller;
    signal.addEventListener('abort', this.phone.startActivity('Camera on'));
    this.capture = capture;
    this.hasEmittedLight = false;
    this.shownShot = null;
    this.frameTimeMs = -Infinity;
    this.torchSwitchTimeMs = -Infinity;
    await waitForDuration(OPEN_DURATION_MS, signal);
    capture.firstPicture = this.takePicture(lensKey);
    this.hasPreviewRefocused = holder === 'preview' && this.phone.isWorking('autofocus');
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
    const { lensKey, firstPicture } = this.capture;
    const fault = this.getFault(lensKey);
    const isFrameDue = Date.now() - this.frameTimeMs >= FRAME_INTERVAL_MS;
    if (firstPicture === undefined || fault === 'noFrames' || !isFrameDue) return null;

    const isFrozen = fault === 'frozen';
    const picture = isFrozen ? firstPicture : this.takePicture(lensKey);
    this.shownShot = isFrozen || typeof picture === 'string' ? null : picture;
    this.frameTimeMs = Date.now();
    this.frameIndex += 1;
    const { luma, width, height } = renderLuma(picture, isFrozen ? 0 : this.frameIndex);
    return {
      luma,
      width,
      height,
      // Drawn on demand, because a headless simulation never reads it.
      get imageUri() {
        return `data:image/svg+xml;base64,${btoa(renderSvg(picture))}`;
      },
      rotationDeg: 0,
      timestampMs: this.frameTimeMs,
    };
  }
}
