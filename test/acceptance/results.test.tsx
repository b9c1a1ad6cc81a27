import { TEST_KEYS } from '@probewise/core';
import { screen } from '@testing-library/react-native';

import {
  getSavedResult,
  openFinishedCheckup,
  pressButton,
  waitForText,
} from '../support/renderApp';

it('orders its sections from problems to all tests', async () => {
  await openFinishedCheckup({
    outcomes: { flash: 'fail', camera_front: 'skipped', wifi: 'skipped' },
    fields: { camera_front: { reason: 'picture_black' } },
  });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Results',
    'Flash failed',
    'Problems',
    'Unconfirmed',
    'Not tested',
    'Cosmetic notes',
    'All tests',
  ]);
});

it('offers to run a skipped test without expanding its category', async () => {
  await openFinishedCheckup({ outcomes: { charging_wired: 'skipped' } });

  expect(screen.getByRole('button', { name: 'Test Cable charging' })).toBeOnTheScreen();
});

it('runs every test left by finishing early with one tap', async () => {
  const { runtime } = await openFinishedCheckup({
    outcomes: { storage: 'skipped', nfc: 'skipped' },
    fields: { storage: { reason: 'finished_early' }, nfc: { reason: 'finished_early' } },
  });

  await pressButton('Test Storage and NFC');
  await waitForText('No problems found');

  expect(['storage', 'nfc'].map(key => getSavedResult(runtime, key).outcome)).toEqual([
    'pass',
    'pass',
  ]);
});

it('shows a part declared absent as the statement of the person testing', async () => {
  await openFinishedCheckup({
    outcomes: { charging_wireless: 'unsupported' },
    fields: { charging_wireless: { method: 'manual', reason: 'charging_coil_unknown' } },
  });

  expect(screen.getByText('The person testing said that it has none')).toBeOnTheScreen();
});

it('shows a test from a later release, without a way to run it', async () => {
  await openFinishedCheckup({ testKeys: [...TEST_KEYS, 'stylus_pressure'] });

  await pressButton(/^Other tests/);
  await pressButton(/^Stylus pressure/);

  expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retest/ })).toBeNull();
});

it('says what it points to when face mapping passes and unlocking fails', async () => {
  await openFinishedCheckup({ outcomes: { biometrics: 'fail' } });

  expect(screen.getByText(/maps a face, but unlocking failed/)).toBeOnTheScreen();
});

it.each([
  ['gps', 'auto', 'Measured'],
  ['nfc', 'auto', 'Status only'],
  ['flash', 'manual', 'Judged by a person'],
])('says in the detail of %s (%s) that it is "%s"', async (testKey, method, expectedKind) => {
  await openFinishedCheckup({ outcomes: { [testKey]: 'fail' }, fields: { [testKey]: { method } } });

  await pressButton(/Failed ·/);

  expect(screen.getByText(expectedKind)).toBeOnTheScreen();
});

it('leads from the grade to how it is worked out', async () => {
  await openFinishedCheckup();

  await pressButton('Grade A. How the grade works');

  expect(screen.getByText(/A from 95/)).toBeOnTheScreen();
});

it('guides a buyer through this platform’s five checks, and stores nothing', async () => {
  const { simulator } = await openFinishedCheckup();
  const setItem = jest.spyOn(simulator.services.keyValueStorage, 'setItem');

  await pressButton(/^Before you pay/);

  expect(screen.getByText('Activation Lock')).toBeOnTheScreen();
  expect(screen.getAllByText('A bad answer')).toHaveLength(5);
  expect(setItem).not.toHaveBeenCalled();
});
