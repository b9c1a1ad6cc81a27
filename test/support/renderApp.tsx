import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createAppRuntime } from '@/store/appRuntime';
import { selectActiveRecord } from '@/store/selectors/sessionSelectors';

import { App } from '../../App';
import { createSimulator } from '../../dev/simulator';
import { attachSimulatedUser } from '../../dev/user/simulatedUser';

import { createTestRecord } from './records';
import { seedStorage } from './seedStorage';

const POLL_INTERVAL_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `simulator`. With the role `everything`, its user also presses buttons. */
export async function renderApp(simulator, userRole = 'gestures') {
  const runtime = createAppRuntime(simulator.services);
  const { detachUser } = attachSimulatedUser(simulator, runtime.runnerChannel, userRole);
  render(<App runtime={runtime} />);
  await advanceTime(POLL_INTERVAL_MS);
  return { ...runtime, detachUser };
}

/** Ends the app as the system would, and launches it again on the same storage. */
export async function restartApp(simulator, userRole = 'gestures') {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(simulator, userRole);
}

export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(POLL_INTERVAL_MS);
}

/** Advances the virtual clock until `text` is on screen. */
export async function waitForText(text, timeoutMs = 300_000) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (screen.queryAllByText(text).length > 0) break;
    await advanceTime(POLL_INTERVAL_MS);
  }
  return screen.getAllByText(text)[0];
}

export async function startSingleTest(categoryName, testName) {
  await pressButton(new RegExp(`^${categoryName}`));
  await pressButton(new RegExp(`^${testName}`));
}

export function getActiveRecord(runtime) {
  return selectActiveRecord(runtime.store.getState());
}

export function getSavedResult(runtime, testKey) {
  return getActiveRecord(runtime).results.find(result => result.testKey === testKey);
}

/** Launches the app on a phone with one finished checkup, and opens its results. */
export async function openFinishedCheckup(recordOptions = {}) {
  const record = createTestRecord(recordOptions);
  const simulator = createSimulator('iphone-pro', seedStorage([record]));
  const runtime = await renderApp(simulator);
  await pressButton(/Last full checkup/);
  return { record, simulator, runtime };
}
