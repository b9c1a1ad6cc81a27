import type { ComponentType } from 'react';

import type { Subscribe } from '@/utils/emitter';

import type {
  FocusLockEvent,
  LensDescriptor,
  NativeCameraFrame,
  OpenStatus,
} from '../../../modules/camera-probe';

export type { LensDescriptor, OpenStatus };

export type CameraFrame = Omit<NativeCameraFrame, 'sensorRotationDeg' | 'isFrontCamera'> & {
  /** The clockwise rotation that makes the image upright on the screen. */
  rotationDeg: number;
};

/** Raw access to one lens at a time. */
export interface CameraProbeService {
  listLenses: () => Promise<LensDescriptor[]>;
  openLens: (lensId: string) => Promise<OpenStatus>;
  closeLens: () => Promise<void>;
  /** The newest frame; null when none has arrived since the previous call. */
  readFrame: () => Promise<CameraFrame | null>;
  /** Whether the system has taken the open lens away: for a call, another app or heat. */
  wasInterrupted: () => Promise<boolean>;
  startAutofocus: () => Promise<void>;
  subscribeToFocusLock: Subscribe<FocusLockEvent>;
  setLensPosition: (lensPosition: number) => Promise<void>;
  /** Both last until the lens is closed. */
  lockExposure: () => Promise<void>;
  setTorch: (isOn: boolean) => Promise<void>;
}

export interface PreviewTarget {
  facing: LensDescriptor['facing'];
  /** Selects among the lenses of one side on iOS. */
  lensName?: string;
}

/** A full-quality live picture. It must be closed while the probe holds a lens. */
export interface CameraPreviewService {
  /** Fills its parent while a preview is open. A preview opens only while this is mounted. */
  View: ComponentType;
  /** Resolves to whether the camera started. Call `closePreview` in either case. */
  openPreview: (target: PreviewTarget, signal: AbortSignal) => Promise<boolean>;
  closePreview: () => Promise<void>;
  setTorch: (isOn: boolean) => void;
}

export interface CameraServices {
  cameraProbe: CameraProbeService;
  cameraPreview: CameraPreviewService;
}
