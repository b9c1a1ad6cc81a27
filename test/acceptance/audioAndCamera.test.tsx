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

describe.each([
  ['Audio', 'Bottom microphone', 'microphone_bottom'],
  ['Audio', 'Headphones', 'headphones'],
  ['Hardware', 'Main camera', 'camera_main'],
  ['Hardware', 'Flash', 'flash'],
])('%s: %s', (categoryName, testName, component) => {
  it.each([
    ['skip', ['Skip']],
    ['exit', ['Leave checkup', 'Leave']],
  ])('releases the hardware and restores the volume on %s', async (_, buttonNames) => {
    const simulator = createSimulator('android-budget');
    simulator.phone.brokenComponents.add(component);
    if (component === 'headphones') simulator.audio.hardware.setAccessories(['wired']);
    await renderApp(simulator);
    await startSingleTest(categoryName, testName);
    expect(simulator.phone.listActivities()).not.toEqual([]);

    for (const name of buttonNames) {
      fireEvent.press(screen.getByRole('button', { name }));
      await advanceTime(100);
    }
    await advanceTime(700);

    expect(simulator.phone.listActivities()).toEqual([]);
    expect(simulator.audio.volume.state.volume).toBe(0.25);
  });
});

it('continues by itself once the earbuds are disconnected', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.audio.hardware.setAccessories(['wireless']);
  const runtime = await renderApp(simulator);
  await startSingleTest('Audio', 'Earpiece');
  await waitForText('Sound is going to an accessory');

  simulator.audio.hardware.setAccessories([]);
  await waitForText('Results');

  expect(getSavedResult(runtime, 'earpiece').outcome).toBe('pass');
});

it('records "It has no headphone port" as unsupported', async () => {
  const runtime = await renderApp(createSimulator('android-budget'));
  await startSingleTest('Audio', 'Headphones');

  await pressButton('It has no headphone port');

  expect(getSavedResult(runtime, 'headphones').outcome).toBe('unsupported');
});
