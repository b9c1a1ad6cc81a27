import { act, screen } from '@testing-library/react-native';

import { applyResultUpdate } from '@/store/sessionRecord';
import { updateRecord } from '@/store/thunks/sessionStorage';

import { advanceTime, openFinishedCheckup, pressButton, waitForText } from '../support/renderApp';
import { sendByCode } from '../support/sendByCode';

const SENT_TITLE = 'Sent to Stand-in Repairs';
const FAILED_FLASH = { testKey: 'flash', outcome: 'fail', method: 'auto' };

let simulator, runtime, record, shop;

beforeEach(async () => {
  ({ simulator, runtime, record } = await openFinishedCheckup());
  shop = simulator.shop.state;
});

function failRetest() {
  return act(() =>
    runtime.store.dispatch(
      updateRecord(record.session.id, current => applyResultUpdate(current, FAILED_FLASH))
    )
  );
}

describe('a checkup that is retested', () => {
  it('after sending offers the update on Results, in one tap', async () => {
    await sendByCode('ABC23XYZ');
    await pressButton('Done');
    await failRetest();
    expect(screen.getByText('Changed since you sent it')).toBeOnTheScreen();

    await pressButton('Send the update');

    expect(shop.receivedPayloads[1].results).toContainEqual(expect.objectContaining(FAILED_FLASH));
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });

  it('after sending is outdated again when an update that was told to wait is cancelled', async () => {
    await sendByCode('ABC23XYZ');
    await failRetest();
    shop.forcedReply = { status: 'retryable', retryAfterSec: 600 };
    await pressButton('Send the update');

    await pressButton('Cancel sending');

    expect(screen.getByText('Changed since you sent it')).toBeOnTheScreen();
  });

  it('after a lost reply says that the shop may have an earlier version', async () => {
    shop.isLosingReplies = true;
    await sendByCode('ABC23XYZ');
    await pressButton('Cancel sending');

    await failRetest();

    expect(screen.getByText(/the shop may have an earlier version/)).toBeOnTheScreen();
  });

  it('after sending by cable offers the update to the station', async () => {
    act(() => simulator.station.setAttached(true));
    await pressButton('Send by cable');
    await failRetest();

    await pressButton('Send the update');

    expect(simulator.station.state.receivedPayloads[1].session.revision).toBe(1);
  });

  it('while queued can replace its queued copy', async () => {
    simulator.connectivity.setOnline(false);
    await sendByCode('ABC23XYZ');
    await failRetest();

    await pressButton('Send the update');
    act(() => simulator.connectivity.setOnline(true));
    await waitForText(SENT_TITLE);

    expect(shop.receivedPayloads).toMatchObject([{ session: { revision: 1 } }]);
  });

  it('after a failure is sent as it is now by "Try again"', async () => {
    shop.forcedReply = { status: 'rejected' };
    await sendByCode('ABC23XYZ');
    await failRetest();
    shop.forcedReply = null;

    await pressButton('Try again');

    expect(shop.receivedPayloads[0].results).toContainEqual(expect.objectContaining(FAILED_FLASH));
  });
});

describe('a mistyped code that was queued offline', () => {
  beforeEach(async () => {
    simulator.connectivity.setOnline(false);
    shop.forcedReply = { status: 'invalid' };
    await sendByCode('ABC23XYZ');
    await pressButton('Done');
    act(() => simulator.connectivity.setOnline(true));
    await advanceTime(2000);
  });

  it('shows its failure on Results', () => {
    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
  });

  it('shows its failure in History', async () => {
    await pressButton('Back');

    await pressButton(/History/);

    expect(screen.getByRole('button', { name: /Code not recognised/ })).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText('Code not recognised')).toBeNull();
  });
});

describe.each([
  ['invalid', 'Code not recognised'],
  ['rejected', 'Failed to send'],
])('the older of two queued codes, whose reply is %s,', (status, expectedTitle) => {
  beforeEach(async () => {
    simulator.connectivity.setOnline(false);
    for (const code of ['ZZZ23XYZ', 'ABC23XYZ']) {
      await sendByCode(code);
      await pressButton('Done');
    }
    jest
      .spyOn(simulator.services.shopGateway, 'validateCode')
      .mockImplementation(async code =>
        code === 'ABC23XYZ' ? { status: 'valid', shopName: 'Stand-in Repairs' } : { status }
      );
    act(() => simulator.connectivity.setOnline(true));
    await waitForText(SENT_TITLE);
  });

  it('shows its failure on Results', () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows its failure in History', async () => {
    await pressButton('Back');

    await pressButton(/History/);

    expect(screen.getByRole('button', { name: new RegExp(expectedTitle) })).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(expectedTitle)).toBeNull();
  });
});

it('replaces a failed cable attempt with a later send by code', async () => {
  simulator.station.state.latencyMs = 5000;
  act(() => simulator.station.setAttached(true));
  await pressButton('Send by cable');
  await act(async () => simulator.station.setAttached(false));

  await sendByCode('ABC23XYZ');

  expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Failed to send')).toBeNull();
});

it('says that the shop may have a checkup that is cancelled after a lost reply', async () => {
  shop.isLosingReplies = true;
  await sendByCode('ABC23XYZ');

  await pressButton('Cancel sending');

  expect(screen.getByText(/the shop may already have this checkup/)).toBeOnTheScreen();
});

it.each([
  ['expired', /It has expired/],
  ['used', /It has already been used/],
  ['revoked', /The shop has revoked it/],
])('says that a code is %s', async (cause, expectedMessage) => {
  shop.forcedReply = { status: 'invalid', cause };

  await sendByCode('ABC23XYZ');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('counts down the wait that the server asks for', async () => {
  shop.forcedReply = { status: 'retryable', retryAfterSec: 120 };
  await sendByCode('ABC23XYZ');
  expect(screen.getByText(/Trying again in 2 minutes/)).toBeOnTheScreen();

  await advanceTime(61_000);

  expect(screen.getByText(/Trying again in 1 minute\./)).toBeOnTheScreen();
});
