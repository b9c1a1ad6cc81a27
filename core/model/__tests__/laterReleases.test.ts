import { createTestPayload } from '../../../test/support/records';
import {
  createResultTranslator,
  getTestName,
  isGradeVerifiable,
  listMeasurements,
  payloadSchema,
  summarizeResult,
  summarizeSession,
} from '../../index';

const t = createResultTranslator();

function createPayloadWithUnknownTest(outcome) {
  const payload = createTestPayload({ outcomes: { touch_grid: outcome } });
  payload.results[0].testKey = 'stylus_pressure';
  return payload;
}

it.each([
  ['reason', payload => (payload.results[0].reason = 'lens_fogged')],
  ['measurement field', payload => (payload.results[0].measured = { fogPercent: 12 })],
  ['capability', payload => (payload.deviceProfile.capabilities.stylus = true)],
  ['test key', payload => (payload.results[0].testKey = 'stylus_pressure')],
])('keeps an unknown %s', (_kind, alterPayload) => {
  const payload = createTestPayload({ outcomes: { touch_grid: 'fail' } });

  alterPayload(payload);

  expect(payloadSchema.parse(payload)).toEqual(payload);
});

it('shows an unknown reason as words', () => {
  expect(summarizeResult(t, { testKey: 'flash', outcome: 'fail', reason: 'lens_fogged' })).toBe(
    'Lens fogged'
  );
});

it.each([
  ['fogPercent', 'Fog percent'],
  ['constructor', 'Constructor'],
])('lists the unknown field %s', (field, label) => {
  expect(listMeasurements(t, { measured: { [field]: 12 } })).toEqual([
    { label, value: '12', limit: null },
  ]);
});

it('names an unknown test by its key', () => {
  expect(getTestName(t, 'stylus_pressure')).toBe('Stylus pressure');
});

it.each([
  ['fail', false],
  ['pass', false],
  ['skipped', true],
])('with an unknown test as %s, the grade is verifiable: %s', (outcome, isVerifiable) => {
  expect(isGradeVerifiable(createPayloadWithUnknownTest(outcome).results)).toBe(isVerifiable);
});

it('keeps the stored grade when it cannot be recomputed', () => {
  expect(summarizeSession(createPayloadWithUnknownTest('fail')).grade).toBe('C');
});
