import { createPayload } from '@probewise/core';

import { MemoryStorage } from '../../../dev/fakes/system/MemoryStorage';
import { launchRuntime } from '../../../dev/simulateCheckup';
import { createSimulator } from '../../../dev/simulator';
import { createTestRecord } from '../../../test/support/records';
import { saveRecord } from '../thunks/sessionStorage';
import { queueTransfer } from '../thunks/transferQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Queues a transfer offline, in a launch whose first `failureCount` reads of the transfers fail. */
async function queueAfterFailedReads(failureCount) {
  const storage = new MemoryStorage();
  let readCount = 0;
  jest.spyOn(storage, 'getItem').mockImplementation(async key => {
    if (key === 'persist:transfers' && (readCount += 1) <= failureCount)
      throw new Error('SQLITE_BUSY');
    return storage.values.get(key) ?? null;
  });
  const simulator = createSimulator('iphone-pro', storage);
  simulator.connectivity.setOnline(false);
  const { store } = await launchRuntime(simulator.services);
  const record = createTestRecord();
  await store.dispatch(saveRecord(record));
  await store.dispatch(queueTransfer(record, 'ABC23XYZ'));
  return { storage, store, record };
}

it('sends after a restart what was queued after one failed read', async () => {
  const { storage, record } = await queueAfterFailedReads(1);

  const simulator = createSimulator('iphone-pro', storage);
  await launchRuntime(simulator.services);
  await jest.advanceTimersByTimeAsync(2000);

  expect(simulator.shop.state.receivedPayloads).toEqual([createPayload(record)]);
});

it('reports a transfer that cannot be stored while the reads keep failing', async () => {
  const { store } = await queueAfterFailedReads(Infinity);

  expect(store.getState().status.hasRefusedWrite).toBe(true);
});
