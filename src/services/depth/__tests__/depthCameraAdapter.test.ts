import { DepthCameraModule } from '../../../../modules/depth-camera';
import { createDepthCameraAdapter } from '../depthCameraAdapter';

jest.mock('../../../../modules/depth-camera', () => ({
  DepthCameraModule: { startCapture: jest.fn(), readFrame: jest.fn() },
}));

const NATIVE_FRAME = {
  kind: 'tof',
  width: 2,
  height: 1,
  timestampMs: 5,
  depthBytes: Uint8Array.of(0xe8, 0x03, 0, 0),
  sensorRotationDegrees: 90,
  displayRotationDegrees: 0,
};

async function readConvertedFrame(side, fields = {}) {
  DepthCameraModule.readFrame.mockResolvedValue({
    state: 'running',
    frame: { ...NATIVE_FRAME, ...fields },
  });
  const camera = createDepthCameraAdapter();
  await camera.startCapture(side);
  return (await camera.readFrame()).frame;
}

test('asks for frames of at most 160 pixels', async () => {
  await createDepthCameraAdapter().startCapture('front');
  expect(DepthCameraModule.startCapture).toHaveBeenLastCalledWith('front', 160);
});

test('decodes little-endian millimetres', async () => {
  expect([...(await readConvertedFrame('rear')).depthMm]).toEqual([1000, 0]);
});

test('gives null for the fields that a platform leaves out', async () => {
  expect(await readConvertedFrame('rear')).toMatchObject({
    confidence: null,
    focalLengthPx: null,
    faceBounds: null,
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
    const frame = await readConvertedFrame(side, { sensorRotationDegrees, displayRotationDegrees });
    expect(frame.rotationDegrees).toBe(expectedDegrees);
  }
);

test('passes on an interruption without a frame', async () => {
  DepthCameraModule.readFrame.mockResolvedValue({ state: 'interrupted' });
  expect(await createDepthCameraAdapter().readFrame()).toEqual({
    state: 'interrupted',
    frame: null,
  });
});
