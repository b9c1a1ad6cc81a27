import { serialize } from 'node:v8';

import fc from 'fast-check';

import {
  createFaultInjector,
  TOTAL_DEPTH_FAULTS,
  injectFault,
  mapDepth,
  removeSignal,
} from '../../../../dev/fakes/depth/depthFaults';
import { createFaceScene, EMPTY_SCENE } from '../../../../dev/fakes/depth/faceScene';
import { renderDepthStream } from '../../../../dev/fakes/depth/renderDepthStream';
import { createRoomScene } from '../../../../dev/fakes/depth/roomScenes';
import { createRandom } from '../../../../dev/random';
import { analyzeDepthFrames } from '../../../../dev/recordings/analyzeDepthFrames';
import { loopFrames } from '../../../../dev/recordings/loopFrames';
import { createAnalyzer } from '../createAnalyzer';
import { scaleBounds } from '../frameGeometry';

const FRAME_COUNT = 15;
const lidarFrames = renderDepthStream('lidar', createRoomScene, FRAME_COUNT);
const tofFrames = renderDepthStream('tof', createRoomScene, FRAME_COUNT);

/** A still face, so that an injected dead zone keeps its fraction of it. */
const faceFrames = renderDepthStream('truedepth', () => createFaceScene(0), FRAME_COUNT);

const SENSORS = [
  ['LiDAR', 'rear', lidarFrames],
  ['time of flight', 'rear', tofFrames],
  ['TrueDepth', 'front', faceFrames],
];

function addFault(frames, fault, seed = 1, severity = 0) {
  return injectFault(frames, createFaultInjector(fault, createRandom(seed), severity));
}

function dropFrames(frames, isDropped) {
  return frames.map((frame, index) => removeSignal(frame, () => isDropped(index)));
}

function renderFaceAt(kind, distanceMm) {
  return renderDepthStream(kind, timeSec => createFaceScene(timeSec, distanceMm), FRAME_COUNT);
}

describe.each(SENSORS)('%s', (_name, side, frames) => {
  test('reports too_few_frames for nine frames', () => {
    expect(analyzeDepthFrames(side, frames.slice(0, 9)).reason).toBe('too_few_frames');
  });

  test('passes from the tenth frame', () => {
    expect(analyzeDepthFrames(side, frames.slice(0, 10)).verdict).toBe('pass');
  });

  test.each(TOTAL_DEPTH_FAULTS[side])('names %s at any position and severity', fault => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(4), (seed, level) => {
        expect(analyzeDepthFrames(side, addFault(frames, fault, seed, level / 4)).reason).toBe(
          fault
        );
      }),
      { seed: 1, numRuns: 4, examples: [[1, 0]] }
    );
  });

  test.each([0, 5, 10])('finds one burst of five lost frames that starts at frame %i', start => {
    const faultyFrames = dropFrames(frames, index => index >= start && index < start + 5);
    expect(analyzeDepthFrames(side, faultyFrames).reason).toBe('intermittent');
  });

  test('tolerates one lost frame', () => {
    const occasionalLoss = dropFrames(frames, index => index === 7);
    expect(analyzeDepthFrames(side, occasionalLoss).verdict).toBe('pass');
  });

  test('tolerates one frame that is delivered twice', () => {
    expect(analyzeDepthFrames(side, [...frames, frames.at(-1)]).verdict).toBe('pass');
  });

  test('fails a stream that freezes after it would have passed', () => {
    const result = analyzeDepthFrames(side, [...frames, ...addFault(frames, 'frozen')]);
    expect(result).toMatchObject({ verdict: 'fail', reason: 'frozen' });
  });

  test.each(['no_signal', 'dead_zone'])('does not fail %s, which a scene can cause', fault => {
    expect(analyzeDepthFrames(side, addFault(frames, fault)).verdict).toBe('inconclusive');
  });

  test('keeps its state the same size from 150 frames to 1,494', () => {
    const measureStateBytes = frameCount => {
      const analyzer = createAnalyzer(side);
      for (const frame of loopFrames(frames, frameCount * 66)) analyzer.addFrame(frame);
      return serialize(analyzer).length;
    };
    // Both runs end at the same point of the loop. Larger numbers take a few more bytes.
    expect(measureStateBytes(1494) - measureStateBytes(150)).toBeLessThan(64);
  });
});

describe('rear analyzer', () => {
  test('ignores the confidence of a time-of-flight sensor', () => {
    const frames = tofFrames.map(frame => ({ ...frame, confidence: new Uint8Array(160 * 120) }));
    expect(analyzeDepthFrames('rear', frames).verdict).toBe('pass');
  });

  test('finds no signal in a LiDAR that reaches only medium confidence', () => {
    const frames = lidarFrames.map(frame => ({
      ...frame,
      confidence: frame.confidence.map(() => 1),
    }));
    expect(analyzeDepthFrames('rear', frames).reason).toBe('no_signal');
  });

  test('finds a frozen picture behind a running frame counter', () => {
    const frames = addFault(tofFrames, 'frozen').map((frame, index) => ({
      ...frame,
      depthMm: frame.depthMm.with(0, index),
    }));
    expect(analyzeDepthFrames('rear', frames).reason).toBe('frozen');
  });

  test('does not take 2% noise for motion', () => {
    const { nextGaussian } = createRandom(1);
    const frames = tofFrames.map(() =>
      mapDepth(tofFrames[0], mm => mm * (1 + 0.02 * nextGaussian()))
    );
    expect(analyzeDepthFrames('rear', frames).reason).toBe('static_depth');
  });

  test('measures 5% noise as about 5%', () => {
    const { measured } = analyzeDepthFrames('rear', addFault(lidarFrames, 'excess_noise'));
    expect(measured.depthNoisePercent).toBeCloseTo(5, 0);
  });

  test('maps a dead left half of a sideways sensor to the top of the upright map', () => {
    const frames = lidarFrames.map(frame => removeSignal(frame, index => index % 160 < 80));
    const { measured } = analyzeDepthFrames('rear', frames);
    expect(measured.depthCoverageMap).toBe('0'.repeat(128) + '1'.repeat(128));
  });
});

describe('face analyzer', () => {
  test('judges too_close from the face bounds when there is no depth', () => {
    const frames = dropFrames(renderFaceAt('truedepth', 100), () => true);
    expect(analyzeDepthFrames('front', frames).reason).toBe('too_close');
  });

  test.each([
    ['truedepth', 800],
    ['tof', 600],
  ])('reports too_far for %s and a face at %i mm', (kind, distanceMm) => {
    expect(analyzeDepthFrames('front', renderFaceAt(kind, distanceMm)).reason).toBe('too_far');
  });

  test.each(['truedepth', 'tof'])('reports no_face, not a failure, for a wall before %s', kind => {
    const frames = renderDepthStream(kind, () => EMPTY_SCENE, FRAME_COUNT);
    expect(analyzeDepthFrames('front', frames)).toMatchObject({
      verdict: 'inconclusive',
      reason: 'no_face',
    });
  });

  test.each([220, 300, 450])('passes a face at %i mm without a face detector', distanceMm => {
    expect(analyzeDepthFrames('front', renderFaceAt('tof', distanceMm)).verdict).toBe('pass');
  });

  test('does not take the size of the oval for the size of a face', () => {
    const wideAngleFrames = renderFaceAt('tof', 450).map(frame => ({
      ...frame,
      focalLengthPx: 80,
    }));
    expect(analyzeDepthFrames('front', wideAngleFrames).verdict).toBe('pass');
  });

  test('finds flat_face in a steep ramp of depth', () => {
    const frames = faceFrames.map((frame, frameIndex) =>
      mapDepth(frame, (_depthMm, index) => 290 + frameIndex + 4 * ((index % 160) - 80))
    );
    expect(analyzeDepthFrames('front', frames).reason).toBe('flat_face');
  });

  test('finds a narrow diagonal dead band on a distant face', () => {
    const isInBand = index => Math.abs((index % 160) / 160 - Math.floor(index / 160) / 120) < 0.012;
    const frames = renderFaceAt('truedepth', 550).map(frame => removeSignal(frame, isInBand));
    expect(analyzeDepthFrames('front', frames).reason).toBe('dead_zone');
  });

  test('finds wrong_scale without a focal length', () => {
    const frames = addFault(faceFrames, 'wrong_scale').map(frame => ({
      ...frame,
      focalLengthPx: null,
    }));
    expect(analyzeDepthFrames('front', frames).reason).toBe('wrong_scale');
  });

  test('does not check the size of a face when the scale is relative', () => {
    const frames = addFault(faceFrames, 'wrong_scale').map(frame => ({
      ...frame,
      hasAbsoluteScale: false,
    }));
    expect(analyzeDepthFrames('front', frames).verdict).toBe('pass');
  });

  test.each([1.1, 1.2])('passes a face box of %d times the face', scale => {
    const frames = faceFrames.map(frame => ({
      ...frame,
      faceBounds: scaleBounds(frame.faceBounds, scale),
    }));
    expect(analyzeDepthFrames('front', frames).verdict).toBe('pass');
  });

  test('keeps nothing that tells a large face from a small one', () => {
    const largerFace = faceFrames.map(frame => mapDepth(frame, depthMm => depthMm * 1.2));
    expect(analyzeDepthFrames('front', largerFace).measured).toEqual({
      ...analyzeDepthFrames('front', faceFrames).measured,
      faceNoiseMm: expect.any(Number),
    });
  });
});

test.each([
  [
    'frame.depthMm length 19199 does not match width 160 × height 120',
    { depthMm: new Uint16Array(19199) },
  ],
  ['frame.confidence length 3 does not match', { confidence: new Uint8Array(3) }],
  ['frame.confidence is null', { confidence: null }],
  ['frame.width is 0', { width: 0 }],
  ['frame.kind is "stereo"', { kind: 'stereo' }],
  ['frame.timestampMs is NaN', { timestampMs: NaN }],
  ['frame.rotationDegrees is 45', { rotationDegrees: 45 }],
  ['frame.focalLengthPx is -1', { focalLengthPx: -1 }],
  ['frame.pose is [1,0,0]', { pose: [1, 0, 0] }],
  ['frame.faceBounds.width is 80', { faceBounds: { x: 0, y: 0, width: 80, height: 0.5 } }],
])('rejects a malformed frame: %s', (expectedMessage, fields) => {
  expect(() => analyzeDepthFrames('rear', [{ ...lidarFrames[0], ...fields }])).toThrow(
    expectedMessage
  );
});
