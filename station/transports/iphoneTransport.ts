import type { NetConnectOpts, Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { IPHONE_STATION_PORT } from '@probewise/core';
import { UsbmuxClient, UsbmuxError } from 'usbmux-client';

import type { PhoneConnection, Transport } from './transport';

const REPLY_TIMEOUT_MS = 5000;

class DeviceMonitor extends UsbmuxClient {
  /** The library misses a close within 10 ms of connecting, and would never reconnect. */
  isClosed = false;

  override async listenToMessages(socket: Socket): Promise<void> {
    socket.setMaxListeners(0);
    socket.on('close', () => (this.isClosed = true));
    // Without a permanent listener, the library rereads a partial message in a busy loop.
    socket.on('readable', () => undefined);
    // The library leaves a reset unhandled, which would end the process.
    await super.listenToMessages(socket).catch(() => socket.destroy());
  }
}

/** The library waits forever when usbmuxd closes a socket without a reply. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(REPLY_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`usbmuxd did not reply within ${REPLY_TIMEOUT_MS} ms`);
}

/** Uses a client of its own, because the library keeps a refused socket open until its client closes. */
async function openTunnel(
  address: NetConnectOpts | undefined,
  deviceId: string
): Promise<PhoneConnection | null> {
  const client = new UsbmuxClient(address);
  try {
    const socket = await Promise.race([
      client.createDeviceTunnel(deviceId, IPHONE_STATION_PORT),
      rejectAfterTimeout(),
    ]);
    return {
      chunks: socket.iterator({ destroyOnReturn: false }),
      writeBytes: promisify<Uint8Array>(socket.write.bind(socket)),
      closeConnection: () => client.close(),
      needsRepeatedHello: false,
    };
  } catch (error) {
    await client.close();
    // usbmuxd refuses the tunnel until the app is open.
    if (error instanceof UsbmuxError) return null;
    throw error;
  }
}

/** Without `address`, it uses the system's usbmuxd. */
export function createIphoneTransport(address: NetConnectOpts | undefined): Transport {
  let monitor = new DeviceMonitor(address);
  return {
    name: 'iPhone (usbmuxd)',
    listPorts: async () => {
      if (monitor.isClosed) monitor = new DeviceMonitor(address);
      try {
        const devices = await Promise.race([monitor.getDevices(), rejectAfterTimeout()]);
        return Object.entries(devices)
          .filter(([, { ConnectionType }]) => ConnectionType === 'USB')
          .map(([deviceId]) => ({
            name: `iPhone ${deviceId}`,
            openConnection: () => openTunnel(address, deviceId),
          }));
      } catch (error) {
        monitor = new DeviceMonitor(address);
        throw error;
      }
    },
  };
}
