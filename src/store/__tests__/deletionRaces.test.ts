import { MemoryStorage } from '../../../dev/fakes/system/MemoryStorage';
import { launchRuntime } from '../../../dev/simulateCheckup';
import { createSimulator } from '../../../dev/simulator';
import { createTestRecord } from '../../../test/support/records';
import { selectSummaries } from '../selectors/sessionSelectors';
import { crashReportingChanged } from '../slices/settingsSlice';
import { saveCosmeticNotes } from '../thunks/cosmeticNotes';
import { deleteSession } from '../thunks/deletion';
import { loadSession, saveRecord } from '../thunks/sessionStorage';

let storage, store, sessionId;

async function launchStore() {
  return (await launchRuntime(createSimulator('iphone-pro', storage).services)).store;
}

/** The operation takes effect at once, and resolves after `delayMs`. */
function delayReplies(methodName, delayMs) {
  const method = storage[methodName].bind(storage);
  storage[methodName] = async (...parameters) => {
    const reply = await method(...parameters);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return reply;
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
  const records = [createTestRecord(), createTestRecord()];
  const previousStore = await launchStore();
  for (const record of records) await previousStore.dispatch(saveRecord(record));
  sessionId = records[0].session.id;
  store = await launchStore();
});
afterEach(() => jest.clearAllTimers());

it('does not list a session again that was deleted while it was being read', async () => {
  delayReplies('getItem', 10_000);
  store.dispatch(loadSession(sessionId));

  await store.dispatch(deleteSession(sessionId));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectSummaries(store.getState()).map(({ id }) => id)).not.toContain(sessionId);
});

it('does not store a session again that is saved just after its entry was removed', async () => {
  await store.dispatch(loadSession(sessionId));
  delayReplies('multiRemove', 1000);
  delayReplies('setItem', 1000);
  store.dispatch(deleteSession(sessionId));
  store.dispatch(crashReportingChanged(false));
  await jest.advanceTimersByTimeAsync(1500);

  store.dispatch(saveCosmeticNotes(sessionId, []));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(storage.values.has(`session:${sessionId}`)).toBe(false);
});
