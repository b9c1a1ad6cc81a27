import type { NetConnectOpts } from 'node:net';

import { IPHONE_STATION_PORT } from '@probewise/core';
import { z } from 'zod';

import type { PhoneConnection, Transport } from './transport';
import { UsbmuxConnection } from './UsbmuxConnection';

const SYSTEM_ADDRESS =
  process.platform === 'win32' ? { host: '127.0.0.1', port: 27015 } : { path: '/var/run/usbmuxd' };

/** usbmuxd takes the port in network byte order. */
const PORT_NUMBER = ((IPHONE_STATION_PORT & 0xff) << 8) | (IPHONE_STATION_PORT >> 8);

const deviceEventSchema = z.object({
  MessageType: z.string(),
  DeviceID: z.int(),
  Properties: z.object({ ConnectionType: z.string() }).optional(),
});

/** Resolves to null while the app is not listening, because usbmuxd then refuses the tunnel. */
async function openTunnel(
  address: NetConnectOpts,
  deviceId: number
): Promise<PhoneConnection | null> {
  const connection = new UsbmuxConnection(address);
  const request = { MessageType: 'Connect', DeviceID: deviceId, PortNumber: PORT_NUMBER };
  return (await connection.sendRequest(request)) ? connection.createTunnel() : null;
}

/** Keeps `deviceIds` equal to the phones on a cable. Rejects when `connection` ends. */
async function trackDevices(connection: UsbmuxConnection, deviceIds: Set<number>): Promise<never> {
  for (;;) {
    const { MessageType, DeviceID, Properties } = await connection.readMessage(deviceEventSchema);
    if (MessageType === 'Attached' && Properties?.ConnectionType === 'USB') deviceIds.add(DeviceID);
    if (MessageType === 'Detached') deviceIds.delete(DeviceID);
  }
}

export function createIphoneTransport(address: NetConnectOpts = SYSTEM_ADDRESS): Transport {
  const deviceIds = new Set<number>();
  let isListening = false;

  async function startListening(): Promise<void> {
    const connection = new UsbmuxConnection(address);
    isListening = await connection.sendRequest({ MessageType: 'Listen' });
    if (!isListening) throw new Error('usbmuxd refused the Listen request');
    // The next poll connects again, and reports the cause if that fails too.
    trackDevices(connection, deviceIds).catch(() => {
      connection.closeSocket();
      deviceIds.clear();
      isListening = false;
    });
  }

  return {
    name: 'iPhone (usbmuxd)',
    listPorts: async () => {
      if (!isListening) await startListening();
      return [...deviceIds].map(deviceId => ({
        name: `iPhone ${deviceId}`,
        openConnection: () => openTunnel(address, deviceId),
      }));
    },
  };
}
