import { removeSignal } from '../../../../dev/fakes/depth/depthFaults';
import { createFaceScene } from '../../../../dev/fakes/depth/faceScene';
import { renderDepthStream } from '../../../../dev/fakes/depth/renderDepthStream';
import { createPointCloud } from '../pointCloud';
import { projectPointCloud } from '../projectPointCloud';

const [faceFrame] = renderDepthStream('truedepth', createFaceScene, 1);

/** A plane that is nearest at the top left of the upright view. */
const createSlope = () => ({ traceRay: (slopeX, slopeY) => 300 + 40 * (slopeX + slopeY) });

test.each([
  ['rear', -1],
  ['front', 1],
])(
  'shows the top left of a sideways %s sensor at the top, with the x sign %i',
  (side, expectedSign) => {
    const [frame] = renderDepthStream('tof', createSlope, 1);
    const [[{ x, y }]] = createPointCloud(frame, side);
    expect([Math.sign(x), Math.sign(y)]).toEqual([expectedSign, -1]);
  }
);

test('leaves the wall behind a face out', () => {
  const depths = createPointCloud(faceFrame, 'front')
    .flat()
    .map(point => point.z);
  expect(Math.max(...depths)).toBeLessThan(0.5);
});

test('has no point where a LiDAR has low confidence', () => {
  const [frame] = renderDepthStream('lidar', createSlope, 1);
  expect(
    createPointCloud(
      removeSignal(frame, () => true),
      'rear'
    ).flat()
  ).toEqual([]);
});

test.each([
  [0, 0],
  [0.33, -1],
  [1, 1],
])('at progress %d draws a near central point with the x sign %i', (progress, expectedSign) => {
  const [pathData] = projectPointCloud([[{ flatX: 0, flatY: 0, x: 0, y: 0, z: -0.5 }]], progress);
  expect(Math.sign(parseInt(pathData.slice(1), 10))).toBe(expectedSign);
});
