import { FULL_CHECKUP_MINUTES } from '@/config/checkupDuration';

import { simulateCheckup } from '../../dev/simulateCheckup';
import { createSimulator } from '../../dev/simulator';

it('states on Home the simulated duration of a first run, to the nearest minute', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.resetPermissions();

  const { durationSec } = await simulateCheckup(simulator);

  expect(Math.round(durationSec / 60)).toBe(FULL_CHECKUP_MINUTES);
});
