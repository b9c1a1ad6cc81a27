import { createDotField } from '../dotField';

const WIDTH = 160;
const HEIGHT = 120;

function createFrame(getDepthMm, fields = {}) {
  const depthMm = new Uint16Array(WIDTH * HEIGHT).map((_, index) =>
    getDepthMm((index % WIDTH) / WIDTH, index / WIDTH / HEIGHT)
  );
  return { kind: 'tof', width: WIDTH, height: HEIGHT, rotationDegrees: 0, depthMm, ...fields };
}

function listQuadrants({ paths, columnCount, rowCount }) {
  const quadrants = [...paths.join('').matchAll(/M(\d+) (\d+)/g)].map(
    ([, column, row]) =>
      `${row < rowCount / 2 ? 'top' : 'bottom'} ${column < columnCount / 2 ? 'left' : 'right'}`
  );
  return [...new Set(quadrants)];
}

test.each([
  ['rear', 0, 'top left'],
  ['rear', 90, 'top right'],
  ['rear', 180, 'bottom right'],
  ['rear', 270, 'bottom left'],
  ['front', 0, 'top right'],
  ['front', 270, 'bottom right'],
])(
  'draws the first corner of a %s frame turned by %i° at the %s',
  (side, rotationDegrees, expected) => {
    const frame = createFrame((x, y) => (x < 0.4 && y < 0.4 ? 500 : 0), { rotationDegrees });
    expect(listQuadrants(createDotField(frame, side))).toEqual([expected]);
  }
);

test.each([0, 1])('draws nothing for a full LiDAR map of confidence %i', level => {
  const confidence = new Uint8Array(WIDTH * HEIGHT).fill(level);
  const frame = createFrame(() => 1500, { kind: 'lidar', confidence });
  expect(createDotField(frame, 'rear')).toMatchObject({ paths: [], range: null });
});

test('puts the nearest dots in the first path', () => {
  const dotField = createDotField(
    createFrame(x => (x < 0.5 ? 1000 : 3000)),
    'rear'
  );
  expect(listQuadrants({ ...dotField, paths: dotField.paths.slice(0, 1) })).toEqual([
    'top left',
    'bottom left',
  ]);
});

test('leaves the background out of the front view', () => {
  const frame = createFrame((_x, y) => (y < 0.4 ? 300 : 1400));
  expect(listQuadrants(createDotField(frame, 'front'))).toEqual(['top left', 'top right']);
});
