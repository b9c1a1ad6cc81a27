import fc from 'fast-check';

import { injectFault, mapDepth, removeSignal } from '../../../../dev/fakes/depth/depthFaults';
import { createFaceScene } from '../../../../dev/fakes/depth/faceScene';
import { PARTIAL_DEPTH_FAULTS } from '../../../../dev/fakes/depth/partialDepthFaults';
import { renderDepthStream } from '../../../../dev/fakes/depth/renderDepthStream';
import { createRoomScene } from '../../../../dev/fakes/depth/roomScenes';
import { createRandom } from '../../../../dev/random';
import { analyzeDepthFrames } from '../../../../dev/recordings/analyzeDepthFrames';

/** 6 s of frames. */
const FRAME_COUNT = 92;
const lidarFrames = renderDepthStream('lidar', createRoomScene, FRAME_COUNT);

describe.each([
  ['LiDAR', 'rear', lidarFrames],
  ['time of flight', 'rear', renderDepthStream('tof', createRoomScene, FRAME_COUNT)],
  ['TrueDepth', 'front', renderDepthStream('truedepth', createFaceScene, FRAME_COUNT)],
])('%s', (_name, side, frames) => {
  const faults = Object.entries(PARTIAL_DEPTH_FAULTS).filter(([, fault]) =>
    fault.isApplicable(frames[0])
  );

  test('passes without a fault', () => {
    expect(analyzeDepthFrames(side, frames).verdict).toBe('pass');
  });

  test.each(faults)('names the reason of %s at any position', (_faultId, fault) => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const faultyFrames = injectFault(frames, fault.createInjector(createRandom(seed)));
        expect(analyzeDepthFrames(side, faultyFrames).reason).toBe(fault.expectedReason);
      }),
      { seed: 1, numRuns: 4 }
    );
  });
});

describe('LiDAR distances', () => {
  const getFit = frames => analyzeDepthFrames('rear', frames).measured.depthDistanceFit;

  test.each([
    [0.4, 'short'],
    [0.72, 'short'],
    [0.97, 'consistent'],
    [1.03, 'consistent'],
    [1.3, 'long'],
    [2.5, 'long'],
  ])('at %d times the truth are %s', (scale, expectedFit) => {
    expect(getFit(lidarFrames.map(frame => mapDepth(frame, depthMm => depthMm * scale)))).toBe(
      expectedFit
    );
  });

  test('pass unchecked without poses', () => {
    const frames = lidarFrames.map(frame => ({ ...frame, pose: null }));
    expect(analyzeDepthFrames('rear', frames)).toMatchObject({
      verdict: 'pass',
      measured: { depthDistanceFit: 'unchecked' },
    });
  });

  test('are unchecked after less than 10 cm of movement', () => {
    expect(getFit(renderDepthStream('lidar', timeSec => createRoomScene(timeSec / 10), 30))).toBe(
      'unchecked'
    );
  });

  test('are unchecked after a slide along a flat wall, which fits every scale', () => {
    const createWallScene = timeSec => ({
      traceRay: () => 1000,
      camera: {
        position: [300 * timeSec, 0, 0],
        right: [1, 0, 0],
        down: [0, 1, 0],
        forward: [0, 0, 1],
      },
    });
    expect(getFit(renderDepthStream('lidar', createWallScene, 30))).toBe('unchecked');
  });

  test('are not compared across a loss of tracking that moves the origin', () => {
    const frames = lidarFrames.slice(0, 20).map((frame, index) => {
      if (index < 3) return { ...frame, pose: frame.pose.with(11, frame.pose[11] + 0.5) };
      return index === 3 ? { ...frame, pose: null } : frame;
    });
    expect(getFit(frames)).toBe('consistent');
  });
});

test('tolerates a weak border of 5% on each side of a LiDAR', () => {
  const isBorder = index => Math.abs((index % 160) - 79.5) > 72 || Math.abs(index / 160 - 60) > 54;
  const frames = lidarFrames.map(frame => removeSignal(frame, isBorder));
  expect(analyzeDepthFrames('rear', frames).verdict).toBe('pass');
});
