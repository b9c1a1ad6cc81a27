import * as Battery from 'expo-battery';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { DeviceHardware } from '../../../../modules/device-hardware';
import { batteryAdapter } from '../batteryAdapter';
import { openSystemSettings } from '../openSystemSettings';
import { vibratorAdapter } from '../vibratorAdapter';

jest.mock('../../../../modules/device-hardware', () => ({
  DeviceHardware: { getBatteryStatus: jest.fn(), startVibration: jest.fn() },
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

it.each([
  [-1, null],
  [0, 0],
  [0.42, 0.42],
])('converts battery level %d to %s', async (level, expectedLevel) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);

  expect(await batteryAdapter.getLevel()).toBe(expectedLevel);
});

it.each([
  [0, 'unknown'],
  [1, 'unplugged'],
  [2, 'charging'],
  [3, 'full'],
  [4, 'paused'],
])('converts battery state %d to %s', async (state, chargeState) => {
  Battery.getBatteryStateAsync.mockResolvedValue(state);
  DeviceHardware.getBatteryStatus.mockResolvedValue(null);

  expect(await batteryAdapter.getPowerStatus()).toEqual({ chargeState, source: null });
});

it.each([
  [0, 'none'],
  [1, 'cable'],
  [2, 'cable'],
  [4, 'wireless'],
  [8, 'other'],
])('converts plug type %d to %s', async (plugged, expectedSource) => {
  DeviceHardware.getBatteryStatus.mockResolvedValue({ plugged });

  expect((await batteryAdapter.getPowerStatus()).source).toBe(expectedSource);
});

it.each([
  [
    { health: 2, cycleCount: 88 },
    { health: 'good', cycleCount: 88 },
  ],
  [
    { health: 4, cycleCount: -1 },
    { health: 'dead', cycleCount: null },
  ],
  [
    { health: 1, cycleCount: 0 },
    { health: null, cycleCount: null },
  ],
  [null, { health: null, cycleCount: null }],
])('converts battery status %j to the condition %j', async (status, expectedCondition) => {
  DeviceHardware.getBatteryStatus.mockResolvedValue(status);

  expect(await batteryAdapter.getCondition()).toEqual(expectedCondition);
});

it('runs the motor through the native module', async () => {
  await vibratorAdapter.startPulse(140);

  expect(DeviceHardware.startVibration).toHaveBeenCalledWith(140);
});

it('opens the requested settings page on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openSystemSettings('nfc');

  expect(sendIntent).toHaveBeenCalledWith('android.settings.NFC_SETTINGS');
});

it('opens the settings of the app on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openSystemSettings('wifi');

  expect(openSettings).toHaveBeenCalled();
});
