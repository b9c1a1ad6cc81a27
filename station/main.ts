import fs from 'node:fs/promises';
import path from 'node:path';

import type { UsbDevice } from 'usb/index';

import { readStationConfig } from './config';
import { describeError, terminalLog } from './stationLog';
import { createAndroidTransport } from './transports/androidTransport';
import { createIphoneTransport } from './transports/iphoneTransport';
import { watchTransport } from './watchTransport';

const POLL_INTERVAL_MS = 1000;

/** Loads `usb` on first use, so that iPhones are served even if its native binary cannot load. */
async function listUsbDevices(): Promise<UsbDevice[]> {
  const { usb } = await import('usb');
  return await usb.getDevices();
}

async function main(): Promise<void> {
  const config = readStationConfig(process.env);
  const outputDirectory = path.resolve(config.STATION_OUTPUT_DIRECTORY);
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.access(outputDirectory, fs.constants.W_OK);
  terminalLog.printStatus(`Station for ${config.SHOP_NAME}, saving to ${outputDirectory}`);

  const options = {
    shopName: config.SHOP_NAME,
    outputDirectory,
    pollIntervalMs: POLL_INTERVAL_MS,
    log: terminalLog,
  };
  await Promise.all([
    watchTransport(createAndroidTransport(listUsbDevices), options),
    watchTransport(createIphoneTransport(config.USBMUXD_SOCKET_ADDRESS), options),
  ]);
}

main().catch((error: unknown) => {
  terminalLog.printStatus(describeError(error));
  process.exitCode = 1;
});
