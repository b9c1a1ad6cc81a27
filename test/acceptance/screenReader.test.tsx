import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSimulator } from '../../dev/simulator';
import {
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
  advanceTime,
} from '../support/renderApp';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announceMock.mockClear());

it('queues the instruction and the result in order', async () => {
  await renderApp(createSimulator('iphone-pro'));

  await startSingleTest('Screen', 'Multitouch');
  await waitForText('Results');
  await advanceTime(1000);

  expect(announceMock.mock.calls).toEqual([
    ['Rest five fingers on it. Put them on the screen together.', { queue: true }],
    ['Grade A for Multitouch only. Multitouch passed', { queue: true }],
  ]);
});

it('speaks a hint after the instruction', async () => {
  await renderApp(createSimulator('iphone-pro'));

  await startSingleTest('Connectivity', 'Cable charging');
  await advanceTime(20_000);

  expect(announceMock.mock.calls.map(([text]) => text)).toEqual([
    expect.stringMatching(/^Plug in the cable/),
    'No power yet',
    'Power is arriving',
  ]);
});

it('speaks a title and its panel as one announcement', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('touchscreen');
  await renderApp(simulator);

  await startSingleTest('Screen', 'Multitouch');
  await waitForText('Multitouch failed');
  await advanceTime(1000);

  expect(announceMock.mock.lastCall[0]).toMatch(/^Multitouch\nMultitouch failed\nTracked/);
});

it('hides the runner from TalkBack under a full-screen colour', async () => {
  await renderApp(createSimulator('android-budget'));
  await startSingleTest('Screen', 'Dead pixels');

  await pressButton('Show the colours');

  let ancestor = screen.getByText('Skip', { includeHiddenElements: true });
  while (ancestor !== null && ancestor.props['aria-hidden'] !== true) ancestor = ancestor.parent;
  expect(ancestor).not.toBeNull();
});
