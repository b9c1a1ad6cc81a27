import { screen } from '@testing-library/react-native';

import { advanceTime, openFinishedCheckup, pressButton, waitForText } from '../support/renderApp';
import { enterCode, sendByCode } from '../support/sendByCode';

it('accepts a pasted code in lower case with spaces and a dash', async () => {
  await openFinishedCheckup();

  await sendByCode(' abc2 - 3xyz ');

  expect(await waitForText(/^Code ABC23XYZ The shop finds it/)).toBeOnTheScreen();
});

it.each([
  ['ABC2OXYZ', /never contain 0, O, 1 or I/],
  ['ABC23', /Enter all 8 characters/],
  ['ABC23XY!', /only the letters A to Z and digits/],
])('says what is wrong with %s and sends nothing', async (text, expectedMessage) => {
  const { simulator } = await openFinishedCheckup();

  await sendByCode(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(simulator.shop.state.requests).toEqual([]);
});

it('does not send the code before the user agrees', async () => {
  const { simulator } = await openFinishedCheckup();

  await enterCode('ABC23XYZ');
  await advanceTime(10_000);

  expect(simulator.shop.state.requests).toEqual([]);
});

it('says so when the build has no shop server', async () => {
  const { simulator } = await openFinishedCheckup();
  simulator.services.shopGateway = null;

  await pressButton('Send to shop');

  expect(screen.getByText('Sending by code isn’t set up')).toBeOnTheScreen();
});
