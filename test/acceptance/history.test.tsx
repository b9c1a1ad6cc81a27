import { fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { createTestRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

async function openHistory(records) {
  const storage = seedStorage(records);
  await renderApp(createSimulator('iphone-pro', storage));
  await pressButton('History');
  return storage;
}

const listRows = () => screen.queryAllByRole('button', { name: /Full checkup ·/ });

it('lists the newest checkup first, with its problem count', async () => {
  await openHistory([
    createTestRecord({ createdAt: '2026-03-01T12:00:00.000Z' }),
    createTestRecord({ createdAt: '2026-09-01T12:00:00.000Z', outcomes: { flash: 'fail' } }),
  ]);

  expect(listRows()[0]).toHaveTextContent(/Sep 2026.*1 problem found/);
});

it('renders only the first rows of 1,000 checkups', async () => {
  await openHistory(Array.from({ length: 1000 }, () => createTestRecord()));

  expect(screen.getByText('1000')).toBeOnTheScreen();
  expect(listRows().length).toBeLessThan(50);
});

it('lets a screen reader delete a checkup, after confirmation', async () => {
  await openHistory([createTestRecord()]);

  fireEvent(listRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(screen.getByText('Delete this checkup?')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(listRows()).toEqual([]);
});

it('says why a damaged checkup does not open', async () => {
  const record = createTestRecord();
  const storage = await openHistory([record]);
  storage.values.set(`session:${record.session.id}`, '{');

  await pressButton(/Full checkup ·/);

  expect(screen.getByText('This checkup is damaged and can’t be opened.')).toBeOnTheScreen();
});
