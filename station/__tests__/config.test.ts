import { readStationConfig } from '../config';

const ENVIRONMENT = { SHOP_NAME: 'Fixit Corner', STATION_OUTPUT_DIRECTORY: 'checkups' };

it('splits the usbmuxd address', () => {
  const config = readStationConfig({ ...ENVIRONMENT, USBMUXD_SOCKET_ADDRESS: ' 127.0.0.1:27015 ' });

  expect(config.USBMUXD_SOCKET_ADDRESS).toEqual({ host: '127.0.0.1', port: 27015 });
});

it.each([
  [{ SHOP_NAME: ' ' }, 'SHOP_NAME: is not set'],
  [{ USBMUXD_SOCKET_ADDRESS: '27015' }, 'USBMUXD_SOCKET_ADDRESS: must be host:port'],
])('names the variable in %j', (variables, expectedMessage) => {
  expect(() => readStationConfig({ ...ENVIRONMENT, ...variables })).toThrow(expectedMessage);
});
