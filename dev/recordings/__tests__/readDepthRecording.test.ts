import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readDepthRecording } from '../readDepthRecording';

const META = { kind: 'tof', width: 320, height: 16, frameCount: 2 };
const PIXEL_INDEXES = Uint16Array.from({ length: 320 * 16 * 2 }, (_, index) => index);

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'depth-recording-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeRecording(fields) {
  writeFileSync(path.join(directory, 'meta.json'), JSON.stringify({ ...META, ...fields }));
  writeFileSync(path.join(directory, 'depth.u16.gz'), gzipSync(PIXEL_INDEXES));
  return directory;
}

test('subsamples without averaging', () => {
  const { frames } = readDepthRecording(writeRecording({}));
  expect([...frames[1].depthMm.slice(0, 3)]).toEqual([5120, 5122, 5124]);
});

test('scales the focal length with the frame', () => {
  const { frames } = readDepthRecording(writeRecording({ intrinsics: { fx: 300 } }));
  expect(frames[0]).toMatchObject({ width: 160, height: 8, focalLengthPx: 150 });
});

test.each([
  ['meta.kind is "radar"', { kind: 'radar' }],
  ['meta.width is -1', { width: -1 }],
  ['meta.height is undefined', { height: undefined }],
  ['meta.intrinsics.fx is 0', { intrinsics: { fx: 0 } }],
  ['meta.intrinsics.fy is -3', { intrinsics: { fx: 300, fy: -3 } }],
  ['depth.u16.gz: length 10240 does not match frameCount 3', { frameCount: 3 }],
  ['confidence.u8.gz', { kind: 'lidar' }],
])('rejects a malformed recording: %s', (expectedMessage, fields) => {
  expect(() => readDepthRecording(writeRecording(fields))).toThrow(expectedMessage);
});

test('rejects a malformed confidence file of a time-of-flight sensor', () => {
  writeFileSync(path.join(directory, 'confidence.u8.gz'), gzipSync(new Uint8Array(3)));
  expect(() => readDepthRecording(writeRecording({}))).toThrow('confidence.u8.gz: length 3');
});

const POSE = [1, 0, 0, 0.5, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

test('gives each frame its pose from poses.json', () => {
  writeFileSync(path.join(directory, 'poses.json'), JSON.stringify([null, POSE]));
  expect(readDepthRecording(writeRecording({})).frames.map(frame => frame.pose)).toEqual([
    null,
    POSE,
  ]);
});

test.each([
  ['poses.json: poses is [[1,0,0', [POSE]],
  ['poses.json: poses.1 is [1,2]', [POSE, [1, 2]]],
])('rejects malformed poses: %s', (expectedMessage, poses) => {
  writeFileSync(path.join(directory, 'poses.json'), JSON.stringify(poses));
  expect(() => readDepthRecording(writeRecording({}))).toThrow(expectedMessage);
});
