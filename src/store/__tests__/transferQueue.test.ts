import { createPayload } from '@probewise/core';

import { launchRuntime } from '../../../dev/simulateCheckup';
import { createSimulator } from '../../../dev/simulator';
import { createTestRecord } from '../../../test/support/records';
import { saveCosmeticNotes } from '../thunks/cosmeticNotes';
import { deleteSession } from '../thunks/deletion';
import { saveRecord } from '../thunks/sessionStorage';
import { cancelTransfer, queueTransfer } from '../thunks/transferQueue';

const HOUR_MS = 3_600_000;

let simulator, store, record;

beforeEach(async () => {
  jest.useFakeTimers();
  simulator = createSimulator('iphone-pro');
  ({ store } = await launchRuntime(simulator.services));
  record = createTestRecord();
  await store.dispatch(saveRecord(record));
});
afterEach(() => jest.clearAllTimers());

const listTransfers = () => store.getState().transfers.items;

async function sendAndWait(durationMs) {
  await store.dispatch(queueTransfer(record, 'ABC23XYZ'));
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function queueOffline() {
  simulator.connectivity.setOnline(false);
  await sendAndWait(HOUR_MS);
}

async function reconnectNetwork() {
  simulator.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(2000);
}

async function restartRuntime() {
  jest.clearAllTimers();
  simulator = createSimulator('iphone-pro', simulator.services.keyValueStorage);
  ({ store } = await launchRuntime(simulator.services));
  await jest.advanceTimersByTimeAsync(2000);
}

it('uses no attempt while offline', async () => {
  await queueOffline();

  expect(listTransfers()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

it('marks a queued copy as outdated when its session changed without a revision', async () => {
  await queueOffline();
  await store.dispatch(saveRecord({ ...record, results: record.results.slice(1) }));

  await restartRuntime();

  expect(listTransfers()).toMatchObject([{ status: 'sent', isOutdated: true }]);
});

it('sends a queued transfer after a restart', async () => {
  await queueOffline();

  await restartRuntime();

  expect(simulator.shop.state.receivedPayloads).toEqual([createPayload(record)]);
});

it('does not validate the code again after a restart in the middle of sending', async () => {
  await sendAndWait(600);

  await restartRuntime();

  expect(simulator.shop.state.requests).toEqual(['sendSession']);
});

it('stores the validation of the code before the session leaves', async () => {
  const { keyValueStorage, shopGateway } = simulator.services;
  let storedTransfers;
  shopGateway.sendSession = async () => {
    storedTransfers = await keyValueStorage.getItem('persist:transfers');
    return { status: 'rejected' };
  };

  await sendAndWait(1000);

  expect(storedTransfers).toContain('Stand-in Repairs');
});

it('sends what the user agreed to, not later edits', async () => {
  await queueOffline();
  await store.dispatch(
    saveCosmeticNotes(record.session.id, [{ area: 'back', condition: 'heavy', text: '' }])
  );

  await reconnectNetwork();

  expect(simulator.shop.state.receivedPayloads).toMatchObject([{ cosmeticNotes: [] }]);
});

it('fails after 5 timeouts', async () => {
  simulator.shop.state.latencyMs = 20_000;

  await sendAndWait(HOUR_MS);

  expect(listTransfers()).toMatchObject([
    { status: 'failed', attempts: 5, lastError: 'unreachable' },
  ]);
});

it('waits as long as the server asks', async () => {
  simulator.shop.state.forcedReply = { status: 'retryable', retryAfterSec: 120 };

  await sendAndWait(119_000);

  expect(simulator.shop.state.requests).toHaveLength(1);
});

it('uses no attempt on a network event that is not a reconnection', async () => {
  await reconnectNetwork();
  simulator.shop.state.forcedReply = { status: 'retryable', retryAfterSec: 120 };
  await sendAndWait(1000);

  simulator.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listTransfers()).toMatchObject([{ attempts: 1 }]);
});

it('retries on return to the foreground', async () => {
  simulator.shop.state.forcedReply = { status: 'retryable' };
  await sendAndWait(1000);

  simulator.shop.state.forcedReply = null;
  simulator.phone.setForeground(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listTransfers()).toMatchObject([{ status: 'sent', attempts: 2 }]);
});

describe('a wait that the server asks for', () => {
  beforeEach(async () => {
    simulator.shop.state.forcedReply = { status: 'retryable', retryAfterSec: 120 };
    await sendAndWait(1000);
  });

  it('is respected on each return to the foreground', async () => {
    for (let index = 0; index < 4; index += 1) {
      simulator.phone.setForeground(true);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(listTransfers()).toMatchObject([{ status: 'queued', attempts: 1 }]);
  });

  it('outlasts a restart, and then ends with the next attempt', async () => {
    await restartRuntime();
    expect(simulator.shop.state.requests).toEqual([]);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(listTransfers()).toMatchObject([{ status: 'sent', attempts: 2 }]);
  });
});

it('does not validate a code again that was cancelled after a lost reply', async () => {
  simulator.shop.state.isLosingReplies = true;
  await sendAndWait(1000);
  await store.dispatch(cancelTransfer(listTransfers()[0]));

  await sendAndWait(1000);

  expect(simulator.shop.state.requests).toEqual(['validateCode', 'sendSession', 'sendSession']);
});

it('does not retry a rejected request', async () => {
  simulator.shop.state.forcedReply = { status: 'rejected' };

  await sendAndWait(HOUR_MS);

  expect(listTransfers()).toMatchObject([{ status: 'failed', attempts: 1, lastError: 'rejected' }]);
});

it('sends a failed transfer when the user retries', async () => {
  simulator.shop.state.forcedReply = { status: 'retryable' };
  await sendAndWait(HOUR_MS);

  simulator.shop.state.forcedReply = null;
  await sendAndWait(2000);

  expect(listTransfers()).toMatchObject([{ status: 'sent' }]);
});

it('replaces a queued transfer with a newer one for the same session and code', async () => {
  await queueOffline();
  record = { ...record, deviceProfile: { ...record.deviceProfile, osVersion: 'iOS 19' } };
  await queueOffline();

  await reconnectNetwork();

  expect(simulator.shop.state.receivedPayloads).toEqual([createPayload(record)]);
});

it('keeps the record of a sent transfer when a newer one is cancelled', async () => {
  await sendAndWait(1000);
  await queueOffline();

  await store.dispatch(cancelTransfer(listTransfers()[0]));

  expect(listTransfers()).toMatchObject([{ status: 'sent' }]);
});

it('marks a sent transfer as outdated by a later retest that has no revision', async () => {
  await sendAndWait(2000);
  const results = record.results.map(result => ({
    ...result,
    updatedAt: new Date().toISOString(),
  }));

  await store.dispatch(saveRecord({ ...record, results }));

  expect(listTransfers()).toMatchObject([{ status: 'sent', isOutdated: true }]);
});

it('sends nothing once cancelled', async () => {
  await queueOffline();
  await store.dispatch(cancelTransfer(listTransfers()[0]));

  await reconnectNetwork();

  expect(simulator.shop.state.requests).toEqual([]);
});

it('does not send a session that was deleted while its code was being validated', async () => {
  await sendAndWait(100);

  await store.dispatch(deleteSession(record.session.id));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(simulator.shop.state.requests).toEqual(['validateCode']);
});
