import { fireEvent, screen } from '@testing-library/react-native';

import { openFinishedCheckup, pressButton, restartApp } from '../support/renderApp';

const NOTE_TEXT = 'Éraflure près du coin\n背面に傷 📱';

async function enterBackNote(text) {
  await pressButton('Add cosmetic notes');
  fireEvent.press(screen.getByRole('tab', { name: /^Back/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Moderate' }));
  fireEvent.changeText(screen.getByLabelText('Back: details (optional)'), text);
}

it('keeps a note after a restart and leaves the grade unchanged', async () => {
  const { simulator } = await openFinishedCheckup();
  await enterBackNote(NOTE_TEXT);
  await pressButton('Save notes');

  await restartApp(simulator);
  await pressButton(/Last full checkup/);

  expect(screen.getByText('Back · Moderate damage')).toBeOnTheScreen();
  expect(screen.getByText(NOTE_TEXT, { normalizer: text => text })).toBeOnTheScreen();
  expect(screen.getByLabelText('Grade A')).toBeOnTheScreen();
});

it('opens the notes from the header of Results', async () => {
  await openFinishedCheckup();

  await pressButton('Cosmetic notes');

  expect(screen.getByRole('button', { name: 'Save notes' })).toBeOnTheScreen();
});

it('asks before it drops an unsaved edit', async () => {
  await openFinishedCheckup();
  await enterBackNote('Dent');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Dent')).toBeOnTheScreen();
});

it('keeps text that is too long on screen and says by how much', async () => {
  await openFinishedCheckup();
  await enterBackNote('x'.repeat(512));

  await pressButton('Save notes');

  expect(screen.getByText('12 characters too many')).toBeOnTheScreen();
});

it('asks for a condition instead of dropping text without one', async () => {
  await openFinishedCheckup();
  await pressButton('Add cosmetic notes');
  fireEvent.changeText(screen.getByLabelText('Screen: details (optional)'), 'Hairline');
  fireEvent.press(screen.getByRole('tab', { name: /^Frame/ }));

  await pressButton('Save notes');

  expect(screen.getByText('Pick how much damage there is')).toBeOnTheScreen();
});

it('sets an area back to "Not noted"', async () => {
  await openFinishedCheckup({ notes: [{ area: 'screen', text: '' }] });
  await pressButton('Edit cosmetic notes');

  await pressButton('Set back to “Not noted”');
  await pressButton('Save notes');

  expect(screen.getByRole('button', { name: 'Add cosmetic notes' })).toBeOnTheScreen();
});

it('shows the warning and no success message when the write fails', async () => {
  const { simulator } = await openFinishedCheckup();
  await enterBackNote('Dent');
  jest
    .spyOn(simulator.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save notes');

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Notes saved')).toBeNull();
});
