import { act, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { createTestRecord } from '../support/records';
import {
  advanceTime,
  getActiveRecord,
  pressButton,
  renderApp,
  restartApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

const DAY_MS = 86_400_000;

it('states the number of tests and the duration', async () => {
  await renderApp(createSimulator('iphone-pro'));

  expect(screen.getByText('41 tests · about 2 minutes')).toBeOnTheScreen();
});

it('keeps the last full checkup and its Resume beside a later single test', async () => {
  const record = createTestRecord({
    outcomes: { nfc: 'pending' },
    session: { status: 'incomplete' },
  });
  const simulator = createSimulator('iphone-pro', seedStorage([record]));
  await renderApp(simulator);
  await startSingleTest('Hardware', 'Storage');
  await waitForText('Results');

  await restartApp(simulator);

  expect(screen.getByText('Incomplete: 44 of 45 tested')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume checkup' })).toBeOnTheScreen();
  expect(screen.getByText('Storage passed')).toBeOnTheScreen();
});

it('runs just the two depth tests from "3D sensors"', async () => {
  const runtime = await renderApp(createSimulator('iphone-pro'));

  await pressButton(/^3D sensors/);

  expect(getActiveRecord(runtime).session.testKeys).toEqual(['depth_sensor', 'face_mapping']);
});

it('has no "3D sensors" on a phone with neither', async () => {
  await renderApp(createSimulator('android-budget'));
  await advanceTime(5000);

  expect(screen.queryByText('3D sensors')).toBeNull();
});

it('stops saying "Today" after a day in the background', async () => {
  jest.setSystemTime(new Date(2027, 0, 5, 14, 5));
  const record = createTestRecord({ createdAt: new Date().toISOString() });
  const simulator = createSimulator('iphone-pro', seedStorage([record]));
  await renderApp(simulator);

  await act(async () => simulator.phone.setForeground(false));
  jest.setSystemTime(Date.now() + DAY_MS);
  await act(async () => simulator.phone.setForeground(true));

  expect(screen.getByText('Yesterday, 14:05')).toBeOnTheScreen();
});
