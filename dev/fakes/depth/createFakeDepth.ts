import type { FaultReason } from '@/diagnostics/depth/assessment';
import { depthSensorStep, faceMappingStep } from '@/diagnostics/depth/depthSteps';
import type {
  DepthCamera,
  DepthCameraSide,
  DepthFrame,
  DepthReading,
} from '@/services/depth/depthServices';
import type { Unsubscribe } from '@/utils/emitter';

import { createRandom } from '../../random';
import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFaultInjector, removeSignal, type FaultInjector } from './depthFaults';
import { createFaceScene, createRoomScene, EMPTY_SCENE, READING_DISTANCE_MM } from './depthScenes';
import { renderDepthFrame, type SensorModel } from './renderDepthFrame';

const OPEN_DURATION_MS = 600;
const FAULT_SEVERITY = 0.3;

/** Fixed, so that a dead zone is in the same position each time the camera opens. */
const FAULT_SEED = 8;

/** A front sensor measures nothing nearer than this. */
const MIN_FACE_DISTANCE_MM = 150;

const COMPONENTS = { rear: 'depth_sensor', front: 'face_mapping' } as const;
const CAPTIONS = { rear: 'Scanning the room', front: 'Mapping a face' };

const APPLE_SENSOR_KINDS = { rear: 'lidar', front: 'truedepth' } as const;

/** Smaller than real frames, which keeps a simulated checkup cheap. */
const FRAME_SIZE = { width: 100, height: 75 };

interface Capture {
  side: DepthCameraSide;
  startTimeMs: number;
  /** When the user began to move the phone. */
  motionStartTimeMs: number;
  injectFault: FaultInjector | null;
  stopActivity: Unsubscribe;
}

export function createFakeDepth(phone: SimulatedPhone) {
  const state = {
    /** A fault for either side. Without one, a broken component is a covered sensor. */
    faults: {} as Partial<Record<DepthCameraSide, FaultReason>>,
    cameraState: 'running' as DepthReading['state'],
    /** A finger or a table is in front of the sensor. */
    isObstructed: false,
    /** The camera stays open but delivers nothing. */
    isStalled: false,
    isUserMoving: true,
    /** Null when nobody is in front of the phone. */
    faceDistanceMm: READING_DISTANCE_MM as number | null,
  };
  let capture: Capture | null = null;

  const getFault = (side: DepthCameraSide) =>
    state.faults[side] ?? (phone.isWorking(COMPONENTS[side]) ? null : 'no_signal');

  function createScene({ side, startTimeMs, motionStartTimeMs }: Capture) {
    if (side === 'rear') return createRoomScene(Math.max(0, Date.now() - motionStartTimeMs) / 1000);
    if (state.faceDistanceMm === null) return EMPTY_SCENE;
    return createFaceScene((Date.now() - startTimeMs) / 1000, state.faceDistanceMm);
  }

  function captureFrame(activeCapture: Capture): DepthFrame | null {
    const { side, injectFault } = activeCapture;
    const kind = phone.spec.info.platform === 'ios' ? APPLE_SENSOR_KINDS[side] : 'tof';
    const sensor: SensorModel = { kind, ...FRAME_SIZE };
    const frame = renderDepthFrame(sensor, createScene(activeCapture), Date.now(), phone.random);
    const isTooClose =
      side === 'front' && (state.faceDistanceMm ?? Infinity) < MIN_FACE_DISTANCE_MM;
    if (state.isObstructed || isTooClose) return removeSignal(frame, () => true);
    return injectFault === null ? frame : injectFault(frame);
  }

  const depthCamera: DepthCamera = {
    isAvailable: side => Promise.resolve(phone.components.has(COMPONENTS[side])),
    startCapture: side => {
      if (capture !== null) throw new Error(`the ${capture.side} depth camera is still open`);
      const fault = getFault(side);
      capture = {
        side,
        startTimeMs: Date.now(),
        motionStartTimeMs: Infinity,
        injectFault:
          fault === null
            ? null
            : createFaultInjector(fault, createRandom(FAULT_SEED), FAULT_SEVERITY),
        stopActivity: phone.startActivity(CAPTIONS[side]),
      };
      return new Promise(resolve => setTimeout(resolve, OPEN_DURATION_MS));
    },
    readFrame: () => {
      if (capture === null) throw new Error('readFrame was called before startCapture');
      const frame = state.isStalled ? null : captureFrame(capture);
      return Promise.resolve({ state: state.cameraState, frame });
    },
    stopCapture: () => {
      capture?.stopActivity();
      capture = null;
      return Promise.resolve();
    },
  };

  function startMotion(): Promise<void> {
    if (capture !== null && state.isUserMoving) capture.motionStartTimeMs = Date.now();
    return Promise.resolve();
  }

  const userScripts = [
    defineUserScript(depthSensorStep, {
      performStep: startMotion,
      answerPrompt: () => (state.isUserMoving && !state.isObstructed ? 'fail' : 'skip'),
    }),
    defineUserScript(faceMappingStep, {
      answerPrompt: () =>
        state.faceDistanceMm === READING_DISTANCE_MM && !state.isObstructed ? 'fail' : 'skip',
    }),
  ];

  return { services: { depthCamera }, state, userScripts };
}
