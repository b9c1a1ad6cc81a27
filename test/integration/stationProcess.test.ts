import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import { startNpmScript } from '../support/npmScript';
import { createTestPayload } from '../support/records';
import { startMockUsbmuxd } from '../support/station/mockUsbmuxd';
import { createPhoneApp } from '../support/station/phoneApp';
import { createStationFixture } from '../support/station/stationFixture';
import { waitUntil } from '../support/waitUntil';

let fixture, usbmuxd, relay, stationScript, app;

async function* splitIntoBytes(chunks) {
  for await (const chunk of chunks) {
    for (const byte of chunk) yield await setTimeout(1, Buffer.of(byte));
  }
}

beforeEach(async () => {
  [fixture, usbmuxd] = await Promise.all([createStationFixture(), startMockUsbmuxd()]);
  relay = net.createServer({ noDelay: true }, socket => {
    pipeline(socket, net.connect(usbmuxd.address), splitIntoBytes, socket).catch(() => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  stationScript = startNpmScript('station', {
    SHOP_NAME: 'Fixit Corner',
    STATION_OUTPUT_DIRECTORY: fixture.options.outputDirectory,
    USBMUXD_SOCKET_ADDRESS: `127.0.0.1:${relay.address().port}`,
    NODE_OPTIONS: '--require ./test/support/station/emptyUsbBus.js',
  });
  ({ app } = usbmuxd.attachPhone(createPhoneApp()));
  await waitUntil(app.link.isConnected);
});
afterEach(async () => {
  await stationScript.stopScript();
  relay.close();
  await Promise.all([usbmuxd.stopServer(), fixture.stopStation()]);
});

it('stores a checkup through a usbmuxd that delivers one byte at a time', async () => {
  const payload = createTestPayload({ notes: [{ text: 'Éraflure 📱' }] });
  payload.results = payload.results.slice(0, 3);

  expect(await app.link.send(payload)).toBe('sent');
  expect(await fixture.readPayloads()).toEqual([payload]);
  expect(stationScript.outputLines).toEqual([expect.stringContaining('iPhone 15 Pro')]);
});

it('ends on a SIGTERM to npm', async () => {
  expect(await stationScript.stopScript()).toBe('SIGTERM');
});
