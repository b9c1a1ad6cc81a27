import fc from 'fast-check';

import { HEADLINE_CASES } from '../../../test/support/headlineCases';
import { createTestRecord } from '../../../test/support/records';
import { TEST_KEYS } from '../../model/catalog';
import { OUTCOMES } from '../../model/session';
import { sessionSummarySchema, summarizeSession } from '../../model/sessionSummary';
import { describeHeadline } from '../describeHeadline';
import { getTestName } from '../describeResult';
import { createResultTranslator } from '../translate';

const t = createResultTranslator();

function getHeadline(options) {
  return describeHeadline(t, summarizeSession(createTestRecord(options)));
}

const createOutcomesArbitrary = outcomes =>
  fc.dictionary(fc.constantFrom(...TEST_KEYS), fc.constantFrom(...outcomes), {
    maxKeys: 40,
    size: 'max',
  });

it.each(HEADLINE_CASES)('describes $name', ({ options, expected }) => {
  expect(getHeadline(options)).toMatchObject(expected);
});

it('reads a version 1.0.0 session with one result as a single test', () => {
  expect(
    getHeadline({ testKeys: ['storage'], session: { categories: ['hardware'] } })
  ).toMatchObject({ title: 'Storage passed', scoreText: null });
});

it('names uneven areas found in a run of the two display tests', () => {
  const testKeys = ['dead_pixels', 'display_uniformity'];

  const { detail } = getHeadline({
    testKeys,
    session: { categories: ['screen'], testKeys },
    outcomes: { display_uniformity: 'fail' },
  });

  expect(detail).toBe('Display evenness failed');
});

it('counts a missing result as not tested', () => {
  expect(getHeadline({ testKeys: TEST_KEYS.slice(1) }).text).toBe('Incomplete: 44 of 45 tested');
});

it('gives no letter to a full checkup that holds only two results', () => {
  expect(getHeadline({ testKeys: ['storage', 'nfc'] }).ring).toEqual({ style: 'empty' });
});

it('does not count a missing result for a part that the device lacks', () => {
  const record = createTestRecord({ testKeys: TEST_KEYS.filter(key => key !== 'barometer') });
  record.deviceProfile.capabilities.barometer = false;

  expect(describeHeadline(t, summarizeSession(record)).title).toBe('No problems found');
});

it('names the two failures of highest weight when there are more than three', () => {
  const outcomes = { flash: 'fail', nfc: 'fail', gps: 'fail', charging_wired: 'fail' };

  expect(getHeadline({ outcomes }).title).toBe('Cable charging, GPS and 2 more failed');
});

it('names a failure whatever the other outcomes are', () => {
  const property = fc.property(
    fc.constantFrom(...TEST_KEYS),
    createOutcomesArbitrary(['pending', 'skipped', 'unsupported']),
    (testKey, outcomes) => {
      const { text } = getHeadline({ outcomes: { ...outcomes, [testKey]: 'fail' } });

      expect(text).toContain(`${getTestName(t, testKey, { osVersion: 'iOS 18.2' })} failed`);
    }
  );
  fc.assert(property, { seed: 1 });
});

describe('a summary', () => {
  const jsonArbitrary = createOutcomesArbitrary(OUTCOMES).map(outcomes =>
    JSON.stringify(summarizeSession(createTestRecord({ outcomes })))
  );

  it('has the same JSON after it is read back', () => {
    fc.assert(
      fc.property(
        jsonArbitrary,
        json => JSON.stringify(sessionSummarySchema.parse(JSON.parse(json))) === json
      ),
      { seed: 1 }
    );
  });

  it('is small enough for 1,000 to fit in 512 KB', () => {
    fc.assert(
      fc.property(jsonArbitrary, json => json.length < 512),
      { seed: 1 }
    );
  });
});
