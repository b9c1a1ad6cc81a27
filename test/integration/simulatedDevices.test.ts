import {
  createPayload,
  createResultTranslator,
  payloadSchema,
  summarizeResult,
} from '@probewise/core';

import { simulateCheckup } from '../../dev/simulateCheckup';
import { createSimulator } from '../../dev/simulator';

function listKeys({ results }, ...outcomes) {
  return results.filter(({ outcome }) => outcomes.includes(outcome)).map(({ testKey }) => testKey);
}

describe.each(['iphone-pro', 'android-tof', 'android-budget', 'tablet-wifi'])('%s', deviceId => {
  let record;

  beforeAll(async () => {
    ({ record } = await simulateCheckup(createSimulator(deviceId)));
  });

  it('earns an A with every applicable test passed', () => {
    expect(listKeys(record, 'fail', 'skipped', 'pending')).toEqual([]);
    expect(record.session).toMatchObject({ grade: 'A', status: 'complete' });
  });

  it('produces a payload that a shop accepts', () => {
    expect(payloadSchema.safeParse(createPayload(record)).error).toBeUndefined();
  });

  it('says for each pass what was measured', () => {
    const t = createResultTranslator();

    expect(
      record.results.filter(result => summarizeResult(t, result) === t('defaultSummaries.pass'))
    ).toEqual([]);
  });
});

it('finds exactly the three faults of iphone-damaged and grades it C', async () => {
  const { record } = await simulateCheckup(createSimulator('iphone-damaged'));

  expect(listKeys(record, 'fail')).toEqual(['microphone_back', 'camera_telephoto', 'depth_sensor']);
  expect(record.session.grade).toBe('C');
});
