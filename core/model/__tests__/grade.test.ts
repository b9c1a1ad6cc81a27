import fc from 'fast-check';

import { getTestDefinition, TEST_DEFINITIONS, TEST_KEYS } from '../catalog';
import { computeGrade, formatScore } from '../grade';
import { OUTCOMES } from '../session';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const outcomeArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant('pass') },
  fc.constantFrom(...OUTCOMES)
);
const resultsArbitrary = fc.tuple(
  ...TEST_KEYS.map(testKey => outcomeArbitrary.map(outcome => ({ testKey, outcome })))
);

function repeatResult(count, outcome, testKey = 'flash') {
  return Array.from({ length: count }, () => ({ testKey, outcome }));
}

it('defines 45 tests with distinct keys', () => {
  expect(new Set(TEST_DEFINITIONS.map(({ key }) => key)).size).toBe(45);
});

it.each([
  [95, 'A'],
  [94, 'B'],
  [85, 'B'],
  [84, 'C'],
  [70, 'C'],
  [69, 'D'],
  [55, 'D'],
  [54, 'E'],
  [40, 'E'],
  [39, 'F'],
  [0, 'F'],
])('grades a score of %i as %s', (score, grade) => {
  const results = [...repeatResult(score, 'pass'), ...repeatResult(100 - score, 'fail')];

  expect(computeGrade(results)).toMatchObject({ score, grade });
});

it('weights each result', () => {
  const results = [
    { testKey: 'touch_grid', outcome: 'pass' },
    { testKey: 'flash', outcome: 'fail' },
  ];

  expect(computeGrade(results).score).toBe(75);
});

it('caps the grade at C when a weight-3 test fails', () => {
  const results = [...repeatResult(97, 'pass'), ...repeatResult(1, 'fail', 'camera_main')];

  expect(computeGrade(results)).toMatchObject({
    score: 97,
    grade: 'C',
    cappingTestKeys: ['camera_main'],
  });
});

it('does not raise a lower grade to the cap', () => {
  expect(computeGrade(repeatResult(1, 'fail', 'camera_main'))).toMatchObject({
    grade: 'F',
    cappingTestKeys: [],
  });
});

it('grades a session with exactly half of its applicable tests answered', () => {
  expect(computeGrade([...repeatResult(2, 'pass'), ...repeatResult(2, 'skipped')]).grade).toBe('A');
});

it.each(['skipped', 'pending'])('gives no grade when most tests are %s', outcome => {
  expect(computeGrade([...repeatResult(2, 'pass'), ...repeatResult(3, outcome)]).grade).toBeNull();
});

it('gives no score or grade without an applicable test', () => {
  expect(computeGrade(repeatResult(3, 'unsupported'))).toMatchObject({ score: null, grade: null });
});

it('leaves an unknown test out of the score', () => {
  const results = [...repeatResult(1, 'pass', 'nfc'), ...repeatResult(1, 'fail', 'toaster')];

  expect(computeGrade(results).score).toBe(100);
});

it('rounds the displayed score down to one decimal', () => {
  expect([94.99, 96.1, 100].map(formatScore)).toEqual(['94.9', '96.1', '100']);
});

it('ignores unsupported results', () => {
  fc.assert(
    fc.property(resultsArbitrary, results => {
      const { score, grade } = computeGrade(
        results.filter(({ outcome }) => outcome !== 'unsupported')
      );
      expect(computeGrade(results)).toMatchObject({ score, grade });
    })
  );
});

it('lowers the score whenever a pass becomes a failure', () => {
  fc.assert(
    fc.property(resultsArbitrary, fc.nat(TEST_KEYS.length - 1), (results, index) => {
      const computeScoreWith = outcome =>
        computeGrade(results.with(index, { ...results[index], outcome })).score;
      expect(computeScoreWith('fail')).toBeLessThan(computeScoreWith('pass'));
    })
  );
});

it('never gives A or B to a session with a failed weight-3 test', () => {
  const criticalKeys = TEST_KEYS.filter(testKey => getTestDefinition(testKey).weight === 3);
  fc.assert(
    fc.property(resultsArbitrary, fc.constantFrom(...criticalKeys), (results, testKey) => {
      const { grade } = computeGrade(
        results.with(TEST_KEYS.indexOf(testKey), { testKey, outcome: 'fail' })
      );
      expect(['A', 'B']).not.toContain(grade);
    })
  );
});
