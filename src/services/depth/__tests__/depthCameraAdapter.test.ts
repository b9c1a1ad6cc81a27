import { DepthCameraModule } from '../../../../modules/depth-camera';
import { DeviceHardware } from '../../../../modules/device-hardware';
import { createDepthCameraAdapter } from '../depthCameraAdapter';

jest.mock('../../../../modules/depth-camera', () => ({
  DepthCameraModule: { startCapture: jest.fn(), readFrame: jest.fn() },
}));
jest.mock('../../../../modules/device-hardware', () => ({
  DeviceHardware: { getDisplayRotationDegrees: jest.fn() },
}));

const NATIVE_FRAME = {
  kind: 'tof',
  width: 2,
  height: 1,
  timestampMs: 5,
  depthBytes: Uint8Array.of(0xe8, 0x03, 0, 0),
  sensorRotationDegrees: 90,
};

async function readConvertedFrame(side, fields = {}) {
  DepthCameraModule.readFrame.mockResolvedValue({
    state: 'running',
    frame: { ...NATIVE_FRAME, ...fields },
  });
  const camera = createDepthCameraAdapter();
  await camera.startCapture(side, 0);
  return (await camera.readFrame()).frame;
}

test('asks for frames of at most 160 pixels', async () => {
  await createDepthCameraAdapter().startCapture('front', 1);
  expect(DepthCameraModule.startCapture).toHaveBeenLastCalledWith('front', 1, 160);
});

test('decodes little-endian millimetres', async () => {
  expect([...(await readConvertedFrame('rear')).depthMm]).toEqual([1000, 0]);
});

test('gives null for the fields that a platform leaves out', async () => {
  expect(await readConvertedFrame('rear')).toMatchObject({
    confidence: null,
    focalLengthPx: null,
    faceBounds: null,
    pose: null,
  });
});

test.each([
  ['rear', 90, 0, 90],
  ['rear', 90, 90, 0],
  ['rear', 90, 270, 180],
  ['front', 270, 0, 270],
  ['front', 270, 90, 0],
])(
  'turns a %s sensor at %i° on a display at %i° by %i°',
  async (side, sensorRotationDegrees, displayRotationDegrees, expectedDegrees) => {
    DeviceHardware.getDisplayRotationDegrees.mockResolvedValue(displayRotationDegrees);
    const frame = await readConvertedFrame(side, { sensorRotationDegrees });
    expect(frame.rotationDegrees).toBe(expectedDegrees);
  }
);

function convertReading(fields) {
  DepthCameraModule.readFrame.mockResolvedValue({ state: 'running', ...fields });
  return createDepthCameraAdapter().readFrame();
}

test('passes on an interruption without a frame', async () => {
  expect(await convertReading({ state: 'interrupted' })).toEqual({
    state: 'interrupted',
    frame: null,
    hasColorFrames: false,
    error: null,
  });
});

test('keeps the code and message of a native error', async () => {
  const error = { code: 'CameraDevice 4', message: 'camera 2 called onError with code 4' };
  expect((await convertReading({ state: 'failed', error })).error).toMatchObject(error);
});

test.each([
  ['fair', 'running'],
  ['serious', 'overheated'],
  ['shutdown', 'overheated'],
])('reports system pressure %s as %s', async (systemPressureLevel, expectedState) => {
  expect((await convertReading({ systemPressureLevel })).state).toBe(expectedState);
});

test.each([
  [2, 'running'],
  [0.5, 'misaligned'],
])(
  'reports a 2:1 frame with colorAspectRatio %d as %s',
  async (colorAspectRatio, expectedState) => {
    const frame = { ...NATIVE_FRAME, colorAspectRatio };
    expect((await convertReading({ frame })).state).toBe(expectedState);
  }
);
