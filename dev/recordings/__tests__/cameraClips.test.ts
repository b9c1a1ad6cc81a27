import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { mapPixels } from '../../fakes/camera/pictureDefects';
import { renderLuma } from '../../fakes/camera/renderLuma';
import { analyzeCameraFrames } from '../analyzeCameraFrames';
import { readCameraClip } from '../readCameraClip';

const SHOT = { scene: 'room', fieldOfViewDeg: 66, pitchDeg: 0, blurRadiusFraction: 0, defects: [] };
const FRAMES = Array.from({ length: 30 }, (_, index) =>
  renderLuma({ ...SHOT, yawDeg: 1.3 * index }, index)
);

const directory = mkdtempSync(path.join(tmpdir(), 'camera-clip-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeClip(metaChanges = {}) {
  const meta = { width: 96, height: 72, frameCount: FRAMES.length, ...metaChanges };
  const pixels = Buffer.concat(FRAMES.map(({ luma }) => luma));
  writeFileSync(path.join(directory, 'meta.json'), JSON.stringify(meta));
  writeFileSync(path.join(directory, 'luma.u8.gz'), gzipSync(pixels));
  return directory;
}

it('passes a clip of a pan', () => {
  const { frames } = readCameraClip(writeClip());

  expect(analyzeCameraFrames(frames)).toEqual({ verdict: 'pass', reason: null });
});

it.each([
  [{ width: '96' }, 'meta.json: meta.width is'],
  [{ height: 4 }, 'meta.json: meta.height is 4'],
  [{ frameCount: 31 }, 'does not match frameCount 31'],
])('names the field of a clip with %j', (metaChanges, message) => {
  expect(() => readCameraClip(writeClip(metaChanges))).toThrow(message);
});

it.each([
  ['no frame', [], 'picture_missing'],
  ['five frames', FRAMES.slice(0, 5), 'too_few_frames'],
  [
    'a black frame after each live one',
    FRAMES.flatMap(frame => [frame, renderLuma('black', 0)]),
    'picture_black',
  ],
  [
    'rows that keep their first values',
    FRAMES.map(frame =>
      mapPixels(frame, (value, x, y) => (y >= 60 ? FRAMES[0].luma[y * frame.width + x] : value))
    ),
    'picture_band',
  ],
])('does not pass a clip with %s', (_, frames, reason) => {
  expect(analyzeCameraFrames(frames)).toEqual({ verdict: 'inconclusive', reason });
});
