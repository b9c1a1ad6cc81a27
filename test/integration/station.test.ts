import fs from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { createAndroidTransport } from '../../station/transports/androidTransport';
import { createIphoneTransport } from '../../station/transports/iphoneTransport';
import { createTestPayload } from '../support/records';
import { createMockUsbBus } from '../support/station/mockUsbBus';
import { encodeUsbmuxMessage, startMockUsbmuxd } from '../support/station/mockUsbmuxd';
import { createPhoneApp } from '../support/station/phoneApp';
import { createStationFixture } from '../support/station/stationFixture';
import { waitUntil } from '../support/waitUntil';

let station, usbmuxd, usbBus;

beforeEach(async () => {
  [station, usbmuxd] = await Promise.all([createStationFixture(), startMockUsbmuxd()]);
  usbBus = createMockUsbBus();
  station.addTransport(createIphoneTransport(usbmuxd.address));
  station.addTransport(createAndroidTransport(() => usbBus.listDevices()));
});
afterEach(async () => {
  usbBus.detachDevices();
  await station.stopStation();
  await usbmuxd.stopServer();
});

async function sendWhenConnected(app, payload = createTestPayload()) {
  await waitUntil(app.link.isConnected);
  return app.link.send(payload);
}

describe.each([
  ['an iPhone', () => usbmuxd],
  ['an Android phone', () => usbBus],
])('%s', (_name, getBus) => {
  it('is acknowledged once its checkup and report are on disk', async () => {
    const payload = createTestPayload({ notes: [{ text: 'Éraflure 📱' }] });
    const { app } = getBus().attachPhone(createPhoneApp());

    expect(await sendWhenConnected(app, payload)).toBe('sent');
    expect(await station.readPayloads()).toEqual([payload]);
    expect(await station.listFiles()).toContainEqual(expect.stringMatching(/\.html$/));
  });

  it('learns the name of the shop when the app opens after the cable went in', async () => {
    const phone = getBus().attachPhone(null);
    await setTimeout(200);

    phone.app = createPhoneApp();
    await waitUntil(phone.app.link.isConnected);

    expect(phone.app.link.getStation()).toEqual({ isCompatible: true, shopName: 'Fixit Corner' });
  });

  it('can send again after the disk was full', async () => {
    jest.spyOn(fs, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    const { app } = getBus().attachPhone(createPhoneApp());

    expect([await sendWhenConnected(app), await sendWhenConnected(app)]).toEqual([
      'station_error',
      'sent',
    ]);
  });
});

it('receives from eight phones at once', async () => {
  const phones = Array.from({ length: 8 }, (_, index) =>
    [usbmuxd, usbBus][index % 2].attachPhone(createPhoneApp())
  );

  await Promise.all(phones.map(({ app }) => sendWhenConnected(app)));

  expect(await station.readPayloads()).toHaveLength(8);
});

it('greets an Android app that restarts while the cable stays in', async () => {
  const phone = usbBus.attachPhone(createPhoneApp());
  await waitUntil(phone.app.link.isConnected);

  phone.app = createPhoneApp();

  expect(await sendWhenConnected(phone.app)).toBe('sent');
});

it.each([
  ['an oversized length', stream => stream.write(Buffer.alloc(4, 0xff)), /frame length 4294967295/],
  ['a pulled cable', stream => stream.end(Buffer.from([0, 0, 1])), /ended in the middle/],
])('reports %s and serves the phone again', async (_name, breakStream, expectedMessage) => {
  const { app } = usbmuxd.attachPhone(createPhoneApp());
  await waitUntil(app.link.isConnected);

  breakStream(app.stream);
  await new Promise(resolve => app.link.onDetach(resolve));

  expect(await sendWhenConnected(app)).toBe('sent');
  expect(station.statusLines).toContainEqual(expect.stringMatching(expectedMessage));
});

it('leaves keyboards, disks and hubs alone', async () => {
  const devices = [0x03, 0x08, 0x09].map(interfaceClass => usbBus.attachDevice(interfaceClass));

  await sendWhenConnected(usbBus.attachPhone(createPhoneApp()).app);

  expect(devices.flatMap(device => device.open.mock.calls)).toEqual([]);
});

it('writes nothing to a vendor-specific device whose reply is no accessory version', async () => {
  const { controlTransferOut } = usbBus.attachDevice(0xff, {
    controlTransferIn: async () => ({
      status: 'ok',
      data: new DataView(Uint8Array.of(0xff, 0xff).buffer),
    }),
    controlTransferOut: jest.fn(),
  });

  await sendWhenConnected(usbBus.attachPhone(createPhoneApp()).app);

  expect(controlTransferOut).not.toHaveBeenCalled();
});

it('configures an accessory that the system left unconfigured', async () => {
  const { app } = usbBus.attachPhone(createPhoneApp(), { isConfigured: false });

  expect(await sendWhenConnected(app)).toBe('sent');
});

it('serves an Android phone whose first accessory requests fail', async () => {
  const { app } = usbBus.attachPhone(createPhoneApp(), { failingRequestCount: 4 });

  expect(await sendWhenConnected(app)).toBe('sent');
});

it('names a device that answers none of 5 accessory requests, and sends it no more', async () => {
  const phone = usbBus.attachPhone(null, { failingRequestCount: Infinity });

  await waitUntil(() => station.statusLines.join().includes('no reply to 5 accessory requests'));
  await sendWhenConnected(usbBus.attachPhone(createPhoneApp()).app);

  expect(phone.requestCount).toBe(5);
});

it('recovers when usbmuxd sends an invalid message length', async () => {
  await waitUntil(() => station.statusLines.includes('iPhone (usbmuxd): ready'));

  usbmuxd.sockets.forEach(socket => socket.write(Buffer.alloc(16, 0xff)));

  expect(await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app)).toBe('sent');
});

it('ignores an iPhone that is reachable only over the network', async () => {
  const networkPhone = usbmuxd.attachPhone(createPhoneApp(), 'Network');

  await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app);

  expect(networkPhone.connectCount).toBe(0);
});

it('closes each socket that usbmuxd refuses', async () => {
  const phone = usbmuxd.attachPhone(null);

  await waitUntil(() => phone.connectCount >= 10);

  expect(usbmuxd.sockets.size).toBeLessThan(5);
});

it('recovers when usbmuxd resets its connection', async () => {
  await waitUntil(() => station.statusLines.includes('iPhone (usbmuxd): ready'));

  usbmuxd.sockets.forEach(socket => socket.resetAndDestroy());

  expect(await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app)).toBe('sent');
});

it('recovers when usbmuxd exits right after it accepts the station', async () => {
  await waitUntil(() => station.statusLines.includes('iPhone (usbmuxd): ready'));
  usbmuxd.onListen.mockImplementationOnce(socket => socket.end());

  usbmuxd.sockets.forEach(socket => socket.destroy());

  expect(await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app)).toBe('sent');
});

it('keeps serving when an event from usbmuxd arrives in two parts', async () => {
  await waitUntil(() => station.statusLines.includes('iPhone (usbmuxd): ready'));
  const [socket] = usbmuxd.sockets;
  const message = encodeUsbmuxMessage({ MessageType: 'Detached', DeviceID: 7 });

  socket.write(message.subarray(0, 30));
  await setTimeout(50);
  socket.write(message.subarray(30));

  expect(await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app)).toBe('sent');
});

it('says once why a transport is unavailable, and goes on with the other', async () => {
  usbBus.listDevices = () => Promise.reject(new Error('no USB bus'));
  await setTimeout(100);

  expect(await sendWhenConnected(usbmuxd.attachPhone(createPhoneApp()).app)).toBe('sent');
  expect(station.statusLines.filter(line => line.includes('unavailable'))).toEqual([
    'Android (USB): unavailable: no USB bus',
  ]);
});
