import { fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import {
  advanceTime,
  getSavedResult,
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

async function recordFault() {
  await waitForText('Record as faulty');
  await pressButton('Record as faulty');
  await pressButton('Record fault');
}

it('names what to check first, and records nothing, on the first tap of the fault button', async () => {
  const simulator = createSimulator('android-tof');
  simulator.phone.missingAccessories.add('sim');
  const runtime = await renderApp(simulator);
  await startSingleTest('Connectivity', 'Mobile network');

  await pressButton('Record as faulty');

  expect(screen.getByText(/other causes first.\s+Put in an active SIM/)).toBeOnTheScreen();
  expect(getSavedResult(runtime, 'cellular_network').outcome).toBe('pending');
});

it('replaces a recorded failure when the user then says that the part is absent', async () => {
  const runtime = await renderApp(createSimulator('android-budget'));
  await startSingleTest('Connectivity', 'Wireless charging');
  await pressButton('It’s on the pad');
  await recordFault();

  await pressButton('Retest Wireless charging');
  await pressButton('It has no wireless charging');

  expect(getSavedResult(runtime, 'charging_wireless').outcome).toBe('unsupported');
});

describe('a retest of cable charging that times out after a pass', () => {
  let runtime;
  beforeEach(async () => {
    const simulator = createSimulator('android-tof');
    runtime = await renderApp(simulator);
    await startSingleTest('Connectivity', 'Cable charging');
    await waitForText('Results');
    simulator.phone.brokenComponents.add('charging_wired');
    await advanceTime(1000);
    await pressButton('Retest Cable charging');
    await pressButton('The cable is in');
    await waitForText('No power from this cable');
  });

  it('keeps the pass on exit, as its dialog says', async () => {
    await pressButton('Leave checkup');
    expect(screen.getByText('The earlier result stays as it is.')).toBeOnTheScreen();
    await pressButton('Leave');

    expect(getSavedResult(runtime, 'charging_wired').outcome).toBe('pass');
  });

  it('says that the earlier result stays after a skip', async () => {
    await pressButton('Skip for now');

    expect(screen.getByText(/the earlier result stays/)).toBeOnTheScreen();
  });
});

it('does not ask in a new checkup about a call that was skipped after dialing', async () => {
  await renderApp(createSimulator('iphone-pro'));
  await startSingleTest('Connectivity', 'Phone call');
  await advanceTime(3000);
  await pressButton('Open the dialer');
  await pressButton('Skip');

  await pressButton('Back');
  await pressButton(/^Phone call/);

  expect(screen.getByText('Make a short call')).toBeOnTheScreen();
});

it('counts six taps through the colours that are 250 ms apart', async () => {
  await renderApp(createSimulator('iphone-pro'));
  await startSingleTest('Screen', 'Dead pixels');
  await pressButton('Show the colours');

  for (let index = 0; index < 6; index += 1) {
    fireEvent.press(screen.getByRole('button', { name: /tap to go on/ }));
    await advanceTime(250);
  }

  expect(screen.getByText('Any spots or uneven areas?')).toBeOnTheScreen();
});

describe('Get ready on a fresh install', () => {
  async function showPreparation(deviceId) {
    const simulator = createSimulator(deviceId);
    simulator.phone.resetPermissions();
    await renderApp(simulator);
    await pressButton('Start full checkup');
  }

  it('offers only Continue on iOS', async () => {
    await showPreparation('iphone-pro');

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Continue',
    ]);
  });

  it('leaves no checkup behind when an Android user exits there', async () => {
    await showPreparation('android-tof');

    await pressButton('Leave checkup');
    await pressButton('Leave');

    expect(screen.getByText('No checkups yet')).toBeOnTheScreen();
  });
});
