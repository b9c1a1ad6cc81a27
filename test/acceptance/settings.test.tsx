import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { pressButton, renderApp } from '../support/renderApp';

let simulator;

beforeEach(async () => {
  simulator = createSimulator('iphone-pro');
  await renderApp(simulator);
});

it.each([
  /No picture or shape of your face is saved/,
  /only counts nearby signals.*no name or address/,
])('has a privacy policy that matches %s', async expectedText => {
  await pressButton('Settings');

  await pressButton(/^Privacy policy/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers no error records when there are none', async () => {
  await pressButton('Settings');

  expect(screen.queryByText('Share error records')).toBeNull();
});

it('shares the error records', async () => {
  simulator.services.crashReporter.reportError(new Error('camera closed'), 'probe');
  await pressButton('Settings');

  await pressButton(/^Share error records/);

  expect(JSON.parse(simulator.documents.state.documents[0].content).errorRecords).toMatchObject([
    { context: 'probe', message: 'camera closed' },
  ]);
});

it('says that deleting all data resets the settings', async () => {
  await pressButton('Settings');

  await pressButton(/^Delete all data/);

  expect(screen.getByText(/settings will be reset/)).toBeOnTheScreen();
});
