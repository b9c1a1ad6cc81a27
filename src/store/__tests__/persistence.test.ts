import { OUTCOMES, TEST_KEYS } from '@probewise/core';
import fc from 'fast-check';

import { MemoryStorage } from '../../../dev/fakes/system/MemoryStorage';
import { launchRuntime } from '../../../dev/simulateCheckup';
import { createSimulator } from '../../../dev/simulator';
import { createTestRecord } from '../../../test/support/records';
import { selectSummaries } from '../selectors/sessionSelectors';
import { applyResultUpdate } from '../sessionRecord';
import { crashReportingChanged } from '../slices/settingsSlice';
import { createSession } from '../thunks/checkup';
import { deleteAllData, deleteSession } from '../thunks/deletion';
import { loadSession, saveRecord, updateRecord } from '../thunks/sessionStorage';
import { queueTransfer } from '../thunks/transferQueue';

const SLICE_KEYS = ['settings', 'history', 'activeSession', 'transfers'].map(
  name => `persist:${name}`
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchStore(storage) {
  const simulator = createSimulator('iphone-pro', storage);
  simulator.connectivity.setOnline(false);
  return (await launchRuntime(simulator.services)).store;
}

function saveOutcome(store, sessionId, testKey, outcome) {
  return store.dispatch(
    updateRecord(sessionId, record =>
      applyResultUpdate(record, { testKey, outcome, method: 'auto' })
    )
  );
}

function listSessionIds(store) {
  return selectSummaries(store.getState())
    .map(({ id }) => id)
    .sort();
}

/** Changes every persisted slice, and returns the ids of the two sessions that it adds. */
async function addData(store) {
  const records = [createTestRecord({ notes: [{ text: 'Dent by the port' }] }), createTestRecord()];
  store.dispatch(crashReportingChanged(false));
  for (const record of records) await store.dispatch(saveRecord(record));
  await store.dispatch(queueTransfer(records[0], 'ABC23XYZ'));
  return records.map(({ session }) => session.id);
}

async function createUsedStorage() {
  const storage = new MemoryStorage();
  return { storage, sessionIds: await addData(await launchStore(storage)) };
}

function failReads(storage, failingKey) {
  return jest.spyOn(storage, 'getItem').mockImplementation(async key => {
    if (key === failingKey) throw new Error('Row too big to fit into CursorWindow');
    return storage.values.get(key) ?? null;
  });
}

it('shows every saved result when the process ends after any write', async () => {
  const storage = new MemoryStorage();
  const snapshots = [];
  let savedCount = 0;
  jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    snapshots.push({ values: new Map(storage.values.set(key, value)), savedCount });
  });
  const store = await launchStore(storage);
  const sessionIds = [
    await store.dispatch(createSession(TEST_KEYS)),
    await store.dispatch(createSession(TEST_KEYS)),
  ];
  for (const testKey of TEST_KEYS.slice(0, 6)) {
    await saveOutcome(store, sessionIds[Math.floor(savedCount / 2) % 2], testKey, 'fail');
    savedCount += 1;
  }

  expect(snapshots.length).toBeGreaterThan(6);
  for (const snapshot of [...snapshots, { values: storage.values, savedCount }]) {
    const summaries = selectSummaries(
      (await launchStore(new MemoryStorage(snapshot.values))).getState()
    );
    const failureCount = summaries.reduce((sum, { counts }) => sum + counts.fail, 0);
    expect(failureCount).toBeGreaterThanOrEqual(snapshot.savedCount);
  }
});

it('marks a session that was in progress at the last exit as incomplete', async () => {
  const storage = new MemoryStorage();
  await (await launchStore(storage)).dispatch(createSession(TEST_KEYS));

  expect(selectSummaries((await launchStore(storage)).getState())).toMatchObject([
    { status: 'incomplete' },
  ]);
});

it('writes only the session entry to save a result', async () => {
  const { storage, sessionIds } = await createUsedStorage();
  const store = await launchStore(storage);
  await jest.advanceTimersByTimeAsync(100);
  const setItem = jest.spyOn(storage, 'setItem');

  await saveOutcome(store, sessionIds[1], 'flash', 'fail');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`session:${sessionIds[1]}`]);
});

it('reads back any session unchanged', async () => {
  const optionsArbitrary = fc.record({
    outcomes: fc.dictionary(fc.constantFrom(...TEST_KEYS), fc.constantFrom(...OUTCOMES)),
    notes: fc.tuple(
      fc.record({ text: fc.string({ unit: 'binary', maxLength: 500, size: 'max' }) })
    ),
  });
  const property = fc.asyncProperty(optionsArbitrary, async options => {
    const storage = new MemoryStorage();
    const record = createTestRecord(options);
    await (await launchStore(storage)).dispatch(saveRecord(record));

    const result = await (await launchStore(storage)).dispatch(loadSession(record.session.id));

    expect(result.data).toEqual(record);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('waits for reads that take 10 s', async () => {
  const { storage, sessionIds } = await createUsedStorage();
  jest
    .spyOn(storage, 'getItem')
    .mockImplementation(
      key =>
        new Promise(resolve => setTimeout(() => resolve(storage.values.get(key) ?? null), 10_000))
    );

  const launch = launchStore(storage);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSessionIds(await launch)).toEqual(sessionIds.sort());
});

describe.each(SLICE_KEYS)('%s', key => {
  it('is not overwritten after a failed read', async () => {
    const { storage } = await createUsedStorage();
    failReads(storage, key);
    const setItem = jest.spyOn(storage, 'setItem');

    await addData(await launchStore(storage));

    expect(setItem).not.toHaveBeenCalledWith(key, expect.anything());
  });

  it('loses no session saved during a launch that failed to read it', async () => {
    const { storage, sessionIds } = await createUsedStorage();
    const getItem = failReads(storage, key);
    const laterIds = await addData(await launchStore(storage));
    getItem.mockRestore();

    expect(listSessionIds(await launchStore(storage))).toEqual([...sessionIds, ...laterIds].sort());
  });

  it('is not overwritten when it is from a newer version', async () => {
    const { storage } = await createUsedStorage();
    storage.values.set(key, '{"version":2,"data":{}}');

    await addData(await launchStore(storage));

    expect(storage.values.get(key)).toBe('{"version":2,"data":{}}');
  });

  it('is backed up before a write when it is corrupt', async () => {
    const { storage } = await createUsedStorage();
    storage.values.set(key, '{"version":1,"da');

    await addData(await launchStore(storage));

    expect(storage.values.get(`unreadable:${key}`)).toBe('{"version":1,"da');
  });

  it('does not hide the sessions when it is corrupt, and the user is told', async () => {
    const { storage, sessionIds } = await createUsedStorage();
    storage.values.set(key, '{"version":1,"data":7}');

    const store = await launchStore(storage);

    expect(listSessionIds(store)).toEqual(sessionIds.sort());
    expect(store.getState().status.readProblem).toBe('invalid');
  });
});

it.each([
  ['invalid', '{"version":1,"data":{"results":[]}}'],
  ['newer', '{"version":2,"data":{}}'],
])('opens the other sessions when one is %s', async (expectedStatus, value) => {
  const { storage, sessionIds } = await createUsedStorage();
  storage.values.set(`session:${sessionIds[1]}`, value);
  const store = await launchStore(storage);

  const results = await Promise.all(sessionIds.map(id => store.dispatch(loadSession(id))));

  expect(results.map(({ status }) => status)).toEqual(['ok', expectedStatus]);
  expect(storage.values.get(`session:${sessionIds[1]}`)).toBe(value);
});

describe('a full disk', () => {
  async function fillDisk() {
    const { storage, sessionIds } = await createUsedStorage();
    const store = await launchStore(storage);
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    return { storage, store, setItem, sessionIds: [...sessionIds, ...(await addData(store))] };
  }

  it('is shown until a retry succeeds', async () => {
    const { store, setItem } = await fillDisk();
    expect(store.getState().status.isWriteFailing).toBe(true);

    setItem.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.getState().status.isWriteFailing).toBe(false);
  });

  it('loses nothing once there is space again', async () => {
    const { storage, setItem, sessionIds } = await fillDisk();

    setItem.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSessionIds(await launchStore(storage))).toEqual(sessionIds.sort());
  });

  it('still lets a session be deleted', async () => {
    const { storage, store, sessionIds } = await fillDisk();

    await store.dispatch(deleteSession(sessionIds[0]));

    expect(storage.values.has(`session:${sessionIds[0]}`)).toBe(false);
  });
});

describe('deletion', () => {
  it('leaves no trace of a session, its notes or its transfers', async () => {
    const { storage, sessionIds } = await createUsedStorage();

    await (await launchStore(storage)).dispatch(deleteSession(sessionIds[0]));

    expect(JSON.stringify([...storage.values])).not.toMatch(
      new RegExp(`${sessionIds[0]}|Dent by the port`)
    );
  });

  it('of all data also removes crash records and unreadable entries', async () => {
    const { storage } = await createUsedStorage();
    storage.values.set('crash:2027', '{}').set('session:damaged', '{');

    await (await launchStore(storage)).dispatch(deleteAllData());

    expect([...storage.values.keys()].filter(key => !SLICE_KEYS.includes(key))).toEqual([]);
  });
});
