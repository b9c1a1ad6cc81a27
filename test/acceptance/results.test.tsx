import { screen } from '@testing-library/react-native';

import { openFinishedCheckup } from '../support/renderApp';

it('shows a skipped essential test without opening its category', async () => {
  await openFinishedCheckup({ outcomes: { charging_wired: 'skipped', wifi: 'skipped' } });

  expect(screen.getByRole('button', { name: 'Retest Cable charging' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retest Wi-Fi' })).toBeNull();
});
