import { CameraProbe } from '../../../../modules/camera-probe';
import { DeviceHardware } from '../../../../modules/device-hardware';
import { cameraProbeAdapter } from '../cameraProbeAdapter';

jest.mock('../../../../modules/camera-probe', () => ({ CameraProbe: { readFrame: jest.fn() } }));
jest.mock('../../../../modules/device-hardware', () => ({
  DeviceHardware: { getDisplayRotationDegrees: jest.fn() },
}));

test.each([
  [false, 0, 90],
  [false, 90, 0],
  [true, 90, 180],
])(
  'with isFrontCamera %s and a display at %i°, rotates a sensor at 90° by %i°',
  async (isFrontCamera, displayRotationDegrees, expectedDegrees) => {
    CameraProbe.readFrame.mockResolvedValue({ sensorRotationDeg: 90, isFrontCamera });
    DeviceHardware.getDisplayRotationDegrees.mockResolvedValue(displayRotationDegrees);

    expect((await cameraProbeAdapter.readFrame()).rotationDeg).toBe(expectedDegrees);
  }
);

test('gives null when no frame has arrived', async () => {
  CameraProbe.readFrame.mockResolvedValue(null);

  expect(await cameraProbeAdapter.readFrame()).toBeNull();
});
