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
import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFaultInjector, injectFault, removeSignal, type FaultInjector } from './depthFaults';
import type { DepthScene } from './depthScene';
import { createFaceScene, EMPTY_SCENE, READING_DISTANCE_MM } from './faceScene';
import { PARTIAL_DEPTH_FAULTS, type PartialDepthFaultId } from './partialDepthFaults';
import { renderDepthFrame, type SensorModel } from './renderDepthFrame';
import { createCorridorScene, createPlainWallScene, createRoomScene } from './roomScenes';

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
const FRAME_SIZES = { rear: { width: 92, height: 69 }, front: { width: 128, height: 96 } };

const REAR_SCENES = {
  room: createRoomScene,
  corridor: createCorridorScene,
  plainWall: createPlainWallScene,
};

export type Surroundings = keyof typeof REAR_SCENES;

interface Capture {
  side: DepthCameraSide;
  startTimeMs: number;
  /** When the user began to move the phone. */
  motionStartTimeMs: number;
  /** What the rear sensor is aimed at now, and what it was aimed at in the previous frame. */
  view: Surroundings;
  previousView: Surroundings;
  injectors: FaultInjector[];
  stopActivity: Unsubscribe;
}

export function createFakeDepth(phone: SimulatedPhone) {
  const state = {
    /** A fault for either side. Without one, a broken component is a covered sensor. */
    faults: {} as Partial<Record<DepthCameraSide, FaultReason>>,
    partialFaults: { rear: new Set<PartialDepthFaultId>(), front: new Set<PartialDepthFaultId>() },
    /** What the user aims at first. A hint makes them turn to the room. */
    surroundings: 'room' as Surroundings,
    cameraState: 'running' as DepthReading['state'],
    /** A finger or a table is in front of the sensor. */
    isObstructed: false,
    /** The camera stays open but delivers nothing. */
    isStalled: false,
    isUserMoving: true,
    /** False in the dark, where world tracking gives no pose. */
    isTracking: true,
    /** Null when nobody is in front of the phone. */
    faceDistanceMm: READING_DISTANCE_MM as number | null,
  };
  let capture: Capture | null = null;

  const isApple = phone.spec.info.platform === 'ios';

  function listInjectors(side: DepthCameraSide): FaultInjector[] {
    const random = createRandom(FAULT_SEED);
    const injectors = [...state.partialFaults[side]].map(faultId =>
      PARTIAL_DEPTH_FAULTS[faultId].createInjector(random)
    );
    const fault = state.faults[side] ?? (phone.isWorking(COMPONENTS[side]) ? null : 'no_signal');
    return fault === null
      ? injectors
      : [...injectors, createFaultInjector(fault, random, FAULT_SEVERITY)];
  }

  function createScene({
    side,
    startTimeMs,
    motionStartTimeMs,
    view,
    previousView,
  }: Capture): DepthScene {
    if (side === 'rear') {
      const scene = REAR_SCENES[view](Math.max(0, Date.now() - motionStartTimeMs) / 1000);
      return state.isTracking && view === previousView ? scene : { traceRay: scene.traceRay };
    }
    if (state.faceDistanceMm === null) return EMPTY_SCENE;
    return createFaceScene((Date.now() - startTimeMs) / 1000, state.faceDistanceMm);
  }

  function captureFrame(activeCapture: Capture): DepthFrame | null {
    const { side, injectors } = activeCapture;
    const sensor: SensorModel = {
      kind: isApple ? APPLE_SENSOR_KINDS[side] : 'tof',
      ...FRAME_SIZES[side],
    };
    const frame = renderDepthFrame(sensor, createScene(activeCapture), Date.now(), phone.random);
    activeCapture.previousView = activeCapture.view;
    const isTooClose =
      side === 'front' && (state.faceDistanceMm ?? Infinity) < MIN_FACE_DISTANCE_MM;
    if (state.isObstructed || isTooClose) return removeSignal(frame, () => true);
    return injectors.reduce(injectFault, [frame])[0] ?? null;
  }

  const depthCamera: DepthCamera = {
    countFormats: side => Promise.resolve(phone.components.has(COMPONENTS[side]) ? 1 : 0),
    startCapture: side => {
      if (capture !== null) throw new Error(`the ${capture.side} depth camera is still open`);
      capture = {
        side,
        startTimeMs: Date.now(),
        motionStartTimeMs: Infinity,
        view: state.surroundings,
        previousView: state.surroundings,
        injectors: listInjectors(side),
        stopActivity: phone.startActivity(CAPTIONS[side]),
      };
      return new Promise(resolve => setTimeout(resolve, OPEN_DURATION_MS));
    },
    readFrame: () => {
      if (capture === null) throw new Error('readFrame was called before startCapture');
      const frame = state.isStalled ? null : captureFrame(capture);
      return Promise.resolve({
        state: state.cameraState,
        frame,
        hasColorFrames: isApple,
        error: null,
      });
    },
    stopCapture: () => {
      capture?.stopActivity();
      capture = null;
      return Promise.resolve();
    },
  };

  const userScripts = [
    defineUserScript(depthSensorStep, {
      performStep: async ({ instruction, waitFor }) => {
        const activeCapture = capture;
        if (activeCapture === null || !state.isUserMoving) return;
        activeCapture.motionStartTimeMs = Math.min(activeCapture.motionStartTimeMs, Date.now());
        if (instruction === 'lookAround') return;
        await waitFor(USER_DURATIONS_MS.gesture);
        activeCapture.view = 'room';
      },
      answerPrompt: () =>
        state.isUserMoving && !state.isObstructed && capture?.view !== 'corridor' ? 'fail' : 'skip',
    }),
    defineUserScript(faceMappingStep, {
      answerPrompt: () =>
        state.faceDistanceMm === READING_DISTANCE_MM && !state.isObstructed ? 'fail' : 'skip',
    }),
  ];

  return { services: { depthCamera }, state, userScripts };
}
