import { listTestKeys, TEST_KEYS } from '@probewise/core';

function createPendingOutcomes(answeredCount) {
  return Object.fromEntries(TEST_KEYS.slice(answeredCount).map(testKey => [testKey, 'pending']));
}

/** One session for each kind of headline. `options` are those of `createTestRecord`. */
export const HEADLINE_CASES = [
  {
    name: 'one test',
    options: {
      testKeys: ['gyroscope'],
      session: { categories: ['sensors'], testKeys: ['gyroscope'] },
    },
    expected: {
      title: 'Gyroscope passed',
      ring: { style: 'outcome', outcome: 'pass' },
      tone: 'good',
      gradeText: 'Grade A for Gyroscope only',
    },
  },
  {
    name: 'one category',
    options: { testKeys: listTestKeys('screen'), session: { categories: ['screen'] } },
    expected: {
      title: 'Screen only',
      ring: { style: 'partial' },
      tone: 'good',
      gradeText: 'Grade A for Screen only',
    },
  },
  {
    name: 'under half answered',
    options: { outcomes: createPendingOutcomes(22), session: { status: 'incomplete' } },
    expected: { title: 'Not enough results', ring: { style: 'empty' }, gradeText: 'No grade' },
  },
  {
    name: 'an incomplete checkup',
    options: { outcomes: createPendingOutcomes(23), session: { status: 'incomplete' } },
    expected: {
      title: 'Incomplete: 23 of 45 tested',
      ring: { style: 'broken' },
      gradeText: 'Grade A so far',
    },
  },
  {
    name: 'failures above C',
    options: { outcomes: { loudspeaker: 'fail', depth_sensor: 'fail' } },
    expected: {
      title: 'Loudspeaker and LiDAR failed',
      ring: { style: 'solid' },
      tone: 'warning',
      gradeText: 'Grade A',
    },
  },
  {
    name: 'a failure at C',
    options: { outcomes: { camera_main: 'fail' } },
    expected: { title: 'Main camera failed', tone: 'bad', gradeText: 'Grade C' },
  },
  {
    name: 'an unconfirmed result',
    options: { fields: { face_mapping: { method: 'manual', reason: 'no_signal' } } },
    expected: { title: 'Face ID camera unconfirmed', tone: 'warning', gradeText: 'Grade A' },
  },
  {
    name: 'a skipped weight-3 test',
    options: { outcomes: { touch_grid: 'skipped' } },
    expected: { title: 'Touch screen not tested', tone: 'warning', gradeText: 'Grade A' },
  },
  {
    name: 'other skips',
    options: { outcomes: { wifi: 'skipped', nfc: 'skipped' } },
    expected: { title: 'No problems in 43 tests', tone: 'good', gradeText: 'Grade A' },
  },
  {
    name: 'a part declared absent',
    options: {
      outcomes: { charging_wireless: 'unsupported' },
      fields: { charging_wireless: { method: 'manual', reason: 'declared_absent' } },
    },
    expected: { title: 'No problems in 44 tests', tone: 'good', gradeText: 'Grade A' },
  },
  {
    name: 'everything passed',
    options: {},
    expected: {
      title: 'No problems found',
      ring: { style: 'solid', grade: 'A' },
      tone: 'good',
      gradeText: 'Grade A',
    },
  },
];
