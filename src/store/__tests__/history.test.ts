import { TEST_KEYS } from '@probewise/core';

import { MemoryStorage } from '../../../dev/fakes/system/MemoryStorage';
import { launchRuntime } from '../../../dev/simulateCheckup';
import { createSimulator } from '../../../dev/simulator';
import { createTestRecord } from '../../../test/support/records';
import { seedStorage } from '../../../test/support/seedStorage';
import { selectRecentSummaries, selectSummaries } from '../selectors/sessionSelectors';
import { createSession } from '../thunks/checkup';
import { deleteSession, deleteSessionIfEmpty } from '../thunks/deletion';
import { loadSession, saveRecord } from '../thunks/sessionStorage';

let storage;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01') });
  storage = new MemoryStorage();
});
afterEach(() => jest.clearAllTimers());

async function launchStore(deviceInfo = {}) {
  const { services } = createSimulator('iphone-pro', storage);
  services.device = { ...services.device, info: { ...services.device.info, ...deviceInfo } };
  return (await launchRuntime(services)).store;
}

async function saveRecords(...records) {
  const store = await launchStore();
  for (const record of records) await store.dispatch(saveRecord(record));
  return store;
}

describe('after a checkup made with the clock a year ahead', () => {
  const futureRecord = createTestRecord({ createdAt: '2028-01-05T14:05:00.000Z' });
  const laterRecord = createTestRecord();
  const expectedSummaries = [{ id: laterRecord.session.id }];

  it('makes the next checkup the last one', async () => {
    await saveRecords(futureRecord, laterRecord);

    expect(selectRecentSummaries((await launchStore()).getState())).toMatchObject(
      expectedSummaries
    );
  });

  it('keeps that order when History is rebuilt', async () => {
    storage = seedStorage([futureRecord, laterRecord]);

    expect(selectRecentSummaries((await launchStore()).getState())).toMatchObject(
      expectedSummaries
    );
  });
});

it('keeps the position of an older checkup that changes', async () => {
  const [older, newer] = [createTestRecord(), createTestRecord()];

  const store = await saveRecords(older, newer, older);

  expect(selectSummaries(store.getState())[0].id).toBe(newer.session.id);
});

describe('deleteSessionIfEmpty', () => {
  it('leaves no row of a run without a result', async () => {
    const store = await launchStore();

    await store.dispatch(deleteSessionIfEmpty(await store.dispatch(createSession(TEST_KEYS))));

    expect(selectSummaries((await launchStore()).getState())).toEqual([]);
  });

  it.each([
    ['a result', { outcomes: { gps: 'pending', nfc: 'skipped' } }],
    ['a note', { outcomes: { gps: 'pending', nfc: 'pending' }, notes: [{ text: 'Dent' }] }],
  ])('keeps a run with %s', async (_name, options) => {
    const record = createTestRecord({
      testKeys: ['gps', 'nfc'],
      session: { status: 'incomplete' },
      ...options,
    });
    const store = await saveRecords(record);

    await store.dispatch(deleteSessionIfEmpty(record.session.id));

    expect(selectSummaries(store.getState())).toHaveLength(1);
  });
});

it('reports a corrupt newest session at one launch, and lists it as damaged at each', async () => {
  const record = createTestRecord();
  await saveRecords(record);
  storage.values.set(`session:${record.session.id}`, '{');
  const damagedSessionIds = [record.session.id];

  const firstStatus = (await launchStore()).getState().status;
  await jest.advanceTimersByTimeAsync(100);
  const secondStatus = (await launchStore()).getState().status;

  expect([firstStatus, secondStatus]).toMatchObject([
    { readProblem: 'invalid', damagedSessionIds },
    { readProblem: null, damagedSessionIds },
  ]);
});

it('leaves a deleted session in no copy of an unreadable value', async () => {
  const record = createTestRecord();
  await saveRecords(record, createTestRecord());
  storage.values.set('persist:history', storage.values.get('persist:history').slice(0, -1));

  await (await launchStore()).dispatch(deleteSession(record.session.id));

  expect(JSON.stringify([...storage.values])).not.toContain(record.session.id);
});

it.each(['x'.repeat(150), `x${'📱'.repeat(80)}`, ''])(
  'reads back a session of a device with the model name %j',
  async modelName => {
    const store = await launchStore({ modelId: null, modelName });
    const sessionId = await store.dispatch(createSession(TEST_KEYS));

    const { data } = await (await launchStore()).dispatch(loadSession(sessionId));

    expect(data.deviceProfile.model.isWellFormed()).toBe(true);
  }
);
