import { createTestRecord } from '../../../test/support/records';
import { describeFaceUnlock } from '../describeFindings';
import { describeResultLine, getTestName, listMeasurements } from '../describeResult';
import { describeGradeRules } from '../describeSession';
import { createResultTranslator } from '../translate';

const t = createResultTranslator();

it.each([
  ['iOS 18.2', 'depth_sensor', 'LiDAR'],
  ['iPadOS 18.2', 'face_mapping', 'Face ID camera'],
  ['Android 15', 'depth_sensor', 'Depth sensor'],
])('on %s, names %s "%s"', (osVersion, testKey, expectedName) => {
  expect(getTestName(t, testKey, { osVersion })).toBe(expectedName);
});

it.each([
  ['pass', 'Passed by a person after “The picture was black”'],
  ['skipped', 'Skipped after “The picture was black”'],
  ['unsupported', 'The person testing said that it has none, after “The picture was black”'],
])('quotes the adverse reading of an unconfirmed %s result', (outcome, expectedLine) => {
  const result = { testKey: 'camera_front', outcome, method: 'manual', reason: 'picture_black' };

  expect(describeResultLine(t, result)).toBe(expectedLine);
});

it('lists a capacity of 1024 GB as 1 TB', () => {
  expect(listMeasurements(t, { measured: { advertisedGb: 1024 } })).toMatchObject([
    { value: '1 TB' },
  ]);
});

it('names in the printed rule only the tests that cap the grade', () => {
  const rules = describeGradeRules(t).join(' ');

  expect(rules).toMatch(/limits it to C: Touch screen, .*Cable charging, Wireless charging\./);
  expect(rules).not.toMatch(/Multitouch|Charging status/);
});

describe('face mapping beside unlocking', () => {
  it.each([
    [{ biometrics: 'fail' }, /maps a face, but unlocking failed/],
    [{ face_mapping: 'fail' }, /unlocks, but its camera failed/],
  ])('says what %j points to', (outcomes, expectedText) => {
    expect(describeFaceUnlock(t, createTestRecord({ outcomes }))).toMatch(expectedText);
  });

  it('says nothing when both fail', () => {
    const outcomes = { biometrics: 'fail', face_mapping: 'fail' };

    expect(describeFaceUnlock(t, createTestRecord({ outcomes }))).toBeNull();
  });

  it('draws no conclusion from an unconfirmed pass', () => {
    const record = createTestRecord({
      outcomes: { biometrics: 'fail' },
      fields: { face_mapping: { method: 'manual', reason: 'no_signal' } },
    });

    expect(describeFaceUnlock(t, record)).toBeNull();
  });
});
