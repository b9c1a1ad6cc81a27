import { createTestRecord } from '../../../test/support/records';
import { applyResultUpdate } from '../sessionRecord';

function applyOutcome(record, outcome) {
  return applyResultUpdate(record, { testKey: 'touch_grid', outcome, method: 'auto' });
}

it.each(['pass', 'fail'])('keeps a %s when a later attempt is skipped', outcome => {
  const record = createTestRecord({ outcomes: { touch_grid: outcome } });

  expect(applyOutcome(record, 'skipped')).toEqual(record);
});

it('keeps a failure when the user later says that the part is not fitted', () => {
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
