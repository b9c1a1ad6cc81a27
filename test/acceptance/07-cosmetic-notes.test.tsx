import { fireEvent, screen } from '@testing-library/react-native';

import { openFinishedCheckup, pressButton, restartApp } from '../support/renderApp';

const NOTE_TEXT = 'Éraflure près du coin\n背面に傷 📱';

async function enterBackNote(text) {
  await pressButton('Cosmetic notes');
  fireEvent.press(screen.getByRole('tab', { name: /^Back/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Moderate' }));
  fireEvent.changeText(screen.getByLabelText('Back: details (optional)'), text);
}

it('keeps a note after a restart and leaves the grade unchanged', async () => {
  const { simulator } = await openFinishedCheckup();
  await enterBackNote(NOTE_TEXT);
  await pressButton('Save notes');

  await restartApp(simulator);
  await pressButton(/Full checkup · 100/);

  expect(screen.getByText('Back · Moderate damage')).toBeOnTheScreen();
  expect(screen.getByText(NOTE_TEXT, { normalizer: text => text })).toBeOnTheScreen();
  expect(screen.getByLabelText('Grade A')).toBeOnTheScreen();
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
  await pressButton('Cosmetic notes');
  fireEvent.changeText(screen.getByLabelText('Screen: details (optional)'), 'Hairline');
  fireEvent.press(screen.getByRole('tab', { name: /^Frame/ }));

  await pressButton('Save notes');

  expect(screen.getByText('Pick how much damage there is')).toBeOnTheScreen();
});
