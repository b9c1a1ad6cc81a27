import { Platform } from 'react-native';

import { createDeviceService } from '../createDeviceService';

jest.mock('expo-device', () => ({ __esModule: true, DeviceType: { PHONE: 1, TABLET: 2 } }));

function readInfo(platform, constants) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(jest.requireMock('expo-device'), constants);
  return createDeviceService().info;
}

it.each([
  ['samsung', 'SM-G977B', 'Samsung SM-G977B'],
  ['OnePlus', 'ONEPLUS A6003', 'ONEPLUS A6003'],
])('names an Android device from %s and %s', (manufacturer, modelName, expectedName) => {
  expect(readInfo('android', { manufacturer, modelName }).modelName).toBe(expectedName);
});

it('names the system of an iPad', () => {
  expect(readInfo('ios', { deviceType: 2, osVersion: '18.2' }).osVersion).toBe('iPadOS 18.2');
});
