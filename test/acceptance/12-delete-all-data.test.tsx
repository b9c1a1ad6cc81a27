import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { createTestRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

it('empties History and returns to first run', async () => {
  await renderApp(
    createSimulator(
      'iphone-pro',
      seedStorage([createTestRecord(), createTestRecord(), createTestRecord()])
    )
  );
  await pressButton('Dismiss');

  await pressButton('Settings');
  await pressButton(/^Delete all data/);
  await pressButton('Delete all');

  expect(screen.getByText(/^Know before you buy/)).toBeOnTheScreen();
  expect(screen.getByText('No checkups yet')).toBeOnTheScreen();
  await pressButton('History');
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});
