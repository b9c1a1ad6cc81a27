import { createResultTranslator } from '@probewise/core';

import { i18n } from '@/i18n';

import { describeCheck } from '../depthChecks';
import { listLiveChecks } from '../liveChecks';

const translators = { t: i18n.t, tResult: createResultTranslator() };
const NO_SIGNAL = { depthSignalPercent: 0, depthMinSignalPercent: 75 };

function listRows(side, progress, options = {}) {
  return listLiveChecks(translators, {
    side,
    hasTracking: true,
    hasPrompt: false,
    progress: progress && { metrics: {}, problem: null, hasFace: side === 'front', ...progress },
    ...options,
  }).map(({ label, valueText, status }) => [label, valueText, status]);
}

test('shows every check as waiting before the camera has opened', () => {
  expect(listRows('front', null)).toEqual([
    ['Face mapped', 'Waiting', 'pending'],
    ['3D shape', 'Waiting', 'pending'],
    ['Steadiness', 'Waiting', 'pending'],
    ['Dropouts', 'Waiting', 'pending'],
  ]);
});

test('shows a found face and the missed limit at the prompt of a dead sensor', () => {
  expect(
    listRows('front', { measured: NO_SIGNAL, problem: 'no_signal' }, { hasPrompt: true })
  ).toEqual([
    ['Face found', 'In range', 'passed'],
    ['Face mapped', '0% · needs 75%', 'violated'],
  ]);
});

test('blames the position, not the signal, when the face is too close', () => {
  expect(
    listRows('front', { measured: NO_SIGNAL, problem: 'too_close' }, { hasPrompt: true })
  ).toEqual([
    ['Face found', 'Too close', 'violated'],
    ['Face mapped', 'Waiting', 'pending'],
  ]);
});

test('keeps a missed limit pending until it is the problem', () => {
  const measured = { depthMotionPercent: 0, depthMinMotionPercent: 10 };
  expect(listRows('rear', { measured })).toContainEqual(['Follows movement', '0%', 'pending']);
});

test('adds a row for a problem that has none by default', () => {
  const measured = { depthBlindSpotPercent: 30, depthMaxBlindSpotPercent: 4 };
  expect(listRows('front', { measured, problem: 'dead_zone' })).toContainEqual([
    'Blind spots',
    '30% · limit 4%',
    'violated',
  ]);
});

test('leaves out the distances of a sensor without tracking', () => {
  expect(listRows('rear', null, { hasTracking: false }).flat()).not.toContain('Distances');
});

test('gives a check the same name and value live and in the result', () => {
  const measured = { depthMotionPercent: 74, depthMinMotionPercent: 10 };
  const { label, valueText } = describeCheck(translators, 'rear', 'depthMotionPercent', measured);
  expect(listRows('rear', { measured })).toContainEqual([label, valueText, 'passed']);
});

test.each([
  ['consistent', 'Consistent', 'passed'],
  ['unchecked', 'Not checked', 'pending'],
  ['long', 'Too long', 'violated'],
])('describes %s distances as "%s"', (depthDistanceFit, valueText, status) => {
  expect(
    describeCheck(translators, 'rear', 'depthDistanceFit', { depthDistanceFit })
  ).toMatchObject({ valueText, status });
});
