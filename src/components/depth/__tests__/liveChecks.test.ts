import { createAnalyzer } from '@/diagnostics/depth/createAnalyzer';
import { i18n } from '@/i18n';

import { removeSignal } from '../../../../dev/fakes/depth/depthFaults';
import {
  createFaceScene,
  createRoomScene,
  EMPTY_SCENE,
} from '../../../../dev/fakes/depth/depthScenes';
import { renderDepthStream } from '../../../../dev/fakes/depth/renderDepthStream';
import { CHECK_NAMES, describeCheck } from '../liveChecks';

const stillRoomFrames = renderDepthStream('lidar', () => createRoomScene(0), 10);
const faceFrames = renderDepthStream('truedepth', createFaceScene, 10);

function listChecks(side, frames, status) {
  const analyzer = createAnalyzer(side);
  for (const frame of frames) analyzer.addFrame(frame);
  return CHECK_NAMES[side].filter(
    name => describeCheck(i18n.t, name, analyzer.getAssessment()).status === status
  );
}

test('ticks off all but the motion check before the phone moves', () => {
  expect(listChecks('rear', stillRoomFrames, 'passed')).toEqual([
    'signal',
    'blindSpots',
    'steadiness',
  ]);
});

test('ticks off nothing for a covered sensor', () => {
  const frames = stillRoomFrames.map(frame => removeSignal(frame, () => true));
  expect(listChecks('rear', frames, 'passed')).toEqual([]);
});

test('flags only the distance of a face that is too close', () => {
  const frames = renderDepthStream('truedepth', () => createFaceScene(0, 120), 1);
  expect(listChecks('front', frames, 'violated')).toEqual(['distance']);
});

test('clears the ticks when the face leaves', () => {
  const emptyFrames = renderDepthStream('truedepth', () => EMPTY_SCENE, 1);
  expect(listChecks('front', faceFrames, 'passed')).toEqual(CHECK_NAMES.front);
  expect(listChecks('front', [...faceFrames, ...emptyFrames], 'passed')).toEqual([]);
});
