import { createTestPayload } from '../../../test/support/records';
import { payloadSchema } from '../payload';

function listIssuePaths(payload) {
  return payloadSchema.safeParse(payload).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

it('accepts a payload unchanged', () => {
  const payload = createTestPayload({ outcomes: { flash: 'fail' }, notes: [{ text: 'Scuffed' }] });

  expect(payloadSchema.parse(payload)).toEqual(payload);
});

it('counts an emoji as one character of a note', () => {
  expect(listIssuePaths(createTestPayload({ notes: [{ text: '📱'.repeat(500) }] }))).toEqual([]);
});

it.each([
  ['session.grade', payload => (payload.session.grade = 'A')],
  ['session.score', payload => (payload.session.score = 100)],
  ['session.deviceProfileId', payload => (payload.deviceProfile.id = 'other')],
  ['results.1.sessionId', payload => (payload.results[1].sessionId = payload.results[1].id)],
  ['results.3.testKey', payload => (payload.results[3].testKey = 'dead_pixels')],
  ['results.0.testKey', payload => (payload.results[0].testKey = '<b>toaster</b>')],
  ['cosmeticNotes.0.text', payload => (payload.cosmeticNotes[0].text = 'x'.repeat(501))],
  ['schemaVersion', payload => (payload.schemaVersion = 2)],
])('names %s when it is wrong', (expectedPath, alterPayload) => {
  const payload = createTestPayload({ outcomes: { touch_grid: 'fail' }, notes: [{ text: '' }] });

  alterPayload(payload);

  expect(listIssuePaths(payload)).toEqual([expectedPath]);
});

it('says which types a measured value can have', () => {
  const payload = createTestPayload();
  Object.assign(payload.results[0], { measured: { samples: [1, 2] } });

  expect(() => payloadSchema.parse(payload)).toThrow('expected a number, a boolean or a string');
});
