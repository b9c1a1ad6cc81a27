import { computeDeviceMotion } from '../../fakes/sensors/figureOfEight';
import { analyzeMotionSamples } from '../analyzeMotionSamples';
import { parseMotionCsv } from '../readMotionRecording';

const HEADER = [
  'timestampSec',
  ...['accelerationXG', 'accelerationYG', 'accelerationZG'],
  ...['rotationRateXDps', 'rotationRateYDps', 'rotationRateZDps'],
  ...['magneticFieldXUt', 'magneticFieldYUt', 'magneticFieldZUt'],
];

const ROWS = Array.from({ length: 100 }, (_, index) => {
  const motion = computeDeviceMotion({ durationSec: 5, tiltDeg: 60, widthM: 0.3 }, index / 20);
  const vectors = [
    motion.accelerationG,
    motion.rateDps,
    motion.convertFromWorld({ x: 0, y: 20, z: -44 }),
  ];
  return [index / 20, ...vectors.flatMap(({ x, y, z }) => [x, y, z])].map(value =>
    value.toFixed(4)
  );
});

function formatCsv(rows, delimiter = ',', lineEnding = '\n') {
  return rows.map(cells => cells.join(delimiter) + lineEnding).join('');
}

function analyzeRows(rows) {
  return analyzeMotionSamples(parseMotionCsv(formatCsv([HEADER, ...rows])));
}

it('passes the sensors of a healthy recording', () => {
  expect(analyzeRows(ROWS)).toEqual({ accelerometer: 'pass', gyroscope: 'pass', compass: 'pass' });
});

it('fails a gyroscope with an axis at 0', () => {
  expect(analyzeRows(ROWS.map(cells => cells.with(4, '0'))).gyroscope).toBe('fail');
});

it('passes a gyroscope across a gap in the samples', () => {
  expect(analyzeRows(ROWS.toSpliced(45, 10)).gyroscope).toBe('pass');
});

it('does not fail a recording that is too short', () => {
  expect(analyzeRows(ROWS.slice(0, 3)).accelerometer).toBe('inconclusive');
});

it.each([
  ['a byte order mark', table => `\ufeff${formatCsv(table)}`],
  ['CRLF', table => formatCsv(table, ',', '\r\n')],
  ['semicolons and decimal commas', table => formatCsv(table, ';').replaceAll('.', ',')],
  ['reordered columns', table => formatCsv(table.map(cells => cells.toReversed()))],
  ['empty rows', table => formatCsv([[], ...table, HEADER.map(() => '')], ';')],
])('reads a file with %s like a plain one', (_name, formatTable) => {
  const table = [HEADER, ...ROWS];

  expect(parseMotionCsv(formatTable(table))).toEqual(parseMotionCsv(formatCsv(table)));
});

it.each([
  [
    'row 3: accelerationYG must be a number, found "n/a"',
    [HEADER, ROWS[0], ROWS[1].with(2, 'n/a')],
  ],
  ['row 2: magneticFieldZUt must be a number, found ""', [HEADER, ROWS[0].slice(0, -1)]],
  ['row 2: expected 10 fields, found 11', [HEADER, [...ROWS[0], '1']]],
  ['row 1: expected 1 column named timestampSec, found 0', [HEADER.with(0, 'time'), ROWS[0]]],
  ['row 3: timestampSec falls from 0.05 to 0', [HEADER, ROWS[1], ROWS[0]]],
  ['expected a header row and at least 1 row of samples', [HEADER]],
])('reports "%s"', (message, table) => {
  expect(() => parseMotionCsv(formatCsv(table))).toThrow(message);
});
