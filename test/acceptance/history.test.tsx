import { fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { createTestRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

const SESSION_ID = '3f2a9c41-0000-4000-8000-000000000000';

async function openHistory(records) {
  const storage = seedStorage(records);
  await renderApp(createSimulator('iphone-pro', storage));
  await pressButton('History');
  return storage;
}

const listRows = () => screen.queryAllByRole('button', { name: /Full checkup/ });

it('lists the newest checkup first, with its faults', async () => {
  await openHistory([
    createTestRecord({ createdAt: '2026-03-01T12:00:00.000Z' }),
    createTestRecord({ createdAt: '2026-09-01T12:00:00.000Z', outcomes: { flash: 'fail' } }),
  ]);

  expect(listRows()[0]).toHaveTextContent(/Flash failed.*Sep 2026/);
});

it('renders only the first rows of 1,000 checkups', async () => {
  await openHistory(Array.from({ length: 1000 }, () => createTestRecord()));

  expect(screen.getByText('1000')).toBeOnTheScreen();
  expect(listRows().length).toBeLessThan(50);
});

it('lets a screen reader delete a checkup, after confirmation', async () => {
  await openHistory([createTestRecord()]);

  fireEvent(listRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(screen.getByText(/^Delete checkup .*\?$/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(listRows()).toEqual([]);
});

it('says why a damaged checkup does not open', async () => {
  const record = createTestRecord();
  const storage = await openHistory([record]);
  storage.values.set(`session:${record.session.id}`, '{');

  await pressButton(/Full checkup/);

  expect(screen.getByText('This checkup is damaged and can’t be opened.')).toBeOnTheScreen();
});

it('shows the ID in a row', async () => {
  await openHistory([createTestRecord({ session: { id: SESSION_ID } })]);

  expect(listRows()[0]).toHaveTextContent(/ID 3F2A-9C41/);
});

it('names the checkup in the delete dialog', async () => {
  await openHistory([createTestRecord({ session: { id: SESSION_ID }, outcomes: { nfc: 'fail' } })]);

  fireEvent(listRows()[0], 'longPress');

  expect(screen.getByText('Delete checkup 3F2A-9C41?')).toBeOnTheScreen();
  expect(screen.getByText(/NFC failed.*can’t be undone/)).toBeOnTheScreen();
});

it('lets a checkup that was damaged before it was listed be deleted', async () => {
  const storage = seedStorage([]);
  storage.values.set(`session:${SESSION_ID}`, '{');
  await renderApp(createSimulator('iphone-pro', storage));

  for (const name of ['History', 'Delete checkup 3F2A-9C41', 'Delete']) await pressButton(name);

  expect(screen.queryByText('Damaged checkup')).toBeNull();
  expect(storage.values.has(`session:${SESSION_ID}`)).toBe(false);
});

it('has no row for a run that was left before any result', async () => {
  await openHistory([]);
  await pressButton('Run your first checkup');

  await pressButton('Leave checkup');
  await pressButton('Leave');

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});
