import { createTestRecord } from '../../../test/support/records';
import { applyResultUpdate, canReplaceResult } from '../sessionRecord';

function applyOutcome(record, outcome) {
  return applyResultUpdate(record, { testKey: 'touch_grid', outcome, method: 'auto' });
}

it.each(['pass', 'fail'])('keeps a %s when a later attempt is skipped', outcome => {
  const record = createTestRecord({ outcomes: { touch_grid: outcome } });

  expect(applyOutcome(record, 'skipped')).toEqual(record);
});

it('keeps a measured failure when the user later says that the part is not fitted', () => {
  const record = createTestRecord({ outcomes: { charging_wireless: 'fail' } });
  const update = { testKey: 'charging_wireless', outcome: 'unsupported', method: 'manual' };

  expect(applyResultUpdate(record, update)).toEqual(record);
});

it('changes only the retested result', () => {
  const record = createTestRecord();

  expect(applyOutcome(record, 'fail').results.slice(1)).toEqual(record.results.slice(1));
});

it('remembers a failure through any number of later passes', () => {
  const record = createTestRecord({ outcomes: { touch_grid: 'fail' } });

  expect(applyOutcome(applyOutcome(record, 'pass'), 'pass').results[0].hasFailedBefore).toBe(true);
});

it('drops a figure that JSON cannot store', () => {
  const measured = { batteryPercent: 78, batteryCycleCount: NaN };
  const update = { testKey: 'battery_level', outcome: 'pass', method: 'auto', measured };

  const { results } = applyResultUpdate(createTestRecord(), update);

  expect(results.find(({ testKey }) => testKey === 'battery_level').measured).toEqual({
    batteryPercent: 78,
  });
});

const RESULTS = {
  'a measured pass': { outcome: 'pass', method: 'auto' },
  'a manual pass': { outcome: 'pass', method: 'manual' },
  'a measured failure': { outcome: 'fail', method: 'auto' },
  'a manual failure': { outcome: 'fail', method: 'manual' },
  'a plain skip': { outcome: 'skipped', method: 'manual', reason: 'no_face' },
  'an unconfirmed skip': { outcome: 'skipped', method: 'manual', reason: 'no_signal' },
  'a declared absence': { outcome: 'unsupported', method: 'manual' },
  'an unlisted part': { outcome: 'unsupported', method: 'auto' },
  'an exit': { outcome: 'pending', method: 'auto', reason: 'no_signal' },
};

it.each([
  ['a measured pass', 'a measured failure', true],
  ['a manual pass', 'a measured failure', false],
  ['a plain skip', 'a measured failure', false],
  ['a declared absence', 'a measured failure', false],
  ['a manual failure', 'a measured failure', false],
  ['an unlisted part', 'a manual failure', false],
  ['an unlisted part', 'an unconfirmed skip', false],
  ['an exit', 'a plain skip', false],
  ['a manual pass', 'a manual failure', true],
  ['a declared absence', 'a manual failure', true],
  ['a plain skip', 'a plain skip', true],
  ['a plain skip', 'an unconfirmed skip', false],
  ['a plain skip', 'a measured pass', false],
  ['an unconfirmed skip', 'a measured pass', true],
])('%s replaces %s: %s', (update, result, expected) => {
  expect(canReplaceResult(RESULTS[result], RESULTS[update])).toBe(expected);
});
