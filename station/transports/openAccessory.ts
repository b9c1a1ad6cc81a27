import type { UsbDevice } from 'usb/index';

import type { PhoneConnection } from './transport';

const GOOGLE_VENDOR_ID = 0x18d1;
const ACCESSORY_PRODUCT_IDS = [0x2d00, 0x2d01, 0x2d04, 0x2d05];

const PROTOCOL_VERSIONS = [1, 2];
const GET_PROTOCOL_REQUEST = 51;
const SEND_STRING_REQUEST = 52;
const START_REQUEST = 53;

/** Manufacturer, model, description, version, URI and serial. Some phones require all six. */
const IDENTITY_STRINGS = ['Probewise', 'Station', 'Probewise shop station', '1', '', '1'];

function createSetup(request: number, index = 0) {
  return { requestType: 'vendor', recipient: 'device', request, value: 0, index } as const;
}

/** Closing fails when the phone has already left the bus, which leaves nothing to close. */
function closeDevice(device: UsbDevice): Promise<void> {
  return device.close().catch(() => undefined);
}

export function isAccessory({ vendorId, productId }: UsbDevice): boolean {
  return vendorId === GOOGLE_VENDOR_ID && ACCESSORY_PRODUCT_IDS.includes(productId);
}

/**
 * Runs the Open Accessory handshake, after which the phone reappears as an accessory. `usb` rejects
 * both a stalled and a timed-out request, so `unanswered` can be another device or a busy phone.
 */
export async function startAccessoryMode(
  device: UsbDevice
): Promise<'started' | 'unsupported' | 'unanswered'> {
  await device.open();
  try {
    // WinUSB sends control requests only through a claimed interface.
    if (process.platform === 'win32') await device.claimInterface(0);
    const reply = await device
      .controlTransferIn(createSetup(GET_PROTOCOL_REQUEST), 2)
      .catch(() => null);
    if (reply === null) return 'unanswered';
    const version = reply.data?.byteLength === 2 ? reply.data.getUint16(0, true) : 0;
    if (!PROTOCOL_VERSIONS.includes(version)) return 'unsupported';

    for (const [index, text] of IDENTITY_STRINGS.entries()) {
      await device.controlTransferOut(
        createSetup(SEND_STRING_REQUEST, index),
        new TextEncoder().encode(`${text}\0`)
      );
    }
    await device.controlTransferOut(createSetup(START_REQUEST));
    return 'started';
  } finally {
    await closeDevice(device);
  }
}

/** Reads a packet at a time: a longer read would wait forever after a frame that fills its last packet. */
async function* readPackets(device: UsbDevice, { endpointNumber, packetSize }: USBEndpoint) {
  for (;;) {
    const { status, data } = await device.transferIn(endpointNumber, packetSize);
    if (data === undefined) throw new Error(`USB read ended with status ${status}`);
    yield new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  }
}

/** Where WebUSB gives null for a device without an active configuration, `usb` throws. */
function isConfigured(device: UsbDevice): boolean {
  try {
    return device.configuration.configurationValue > 0;
  } catch {
    return false;
  }
}

export async function openAccessory(device: UsbDevice): Promise<PhoneConnection> {
  await device.open();
  try {
    // Selecting the active configuration again would end accessory mode.
    if (!isConfigured(device)) await device.selectConfiguration(1);
    await device.claimInterface(0);
    const endpoints = device.configuration.interfaces[0]?.alternate.endpoints ?? [];
    const input = endpoints.find(({ direction }) => direction === 'in');
    const output = endpoints.find(({ direction }) => direction === 'out');
    if (input === undefined || output === undefined)
      throw new Error('accessory interface 0 lacks a bulk endpoint');
    return {
      chunks: readPackets(device, input),
      writeBytes: bytes => device.transferOut(output.endpointNumber, bytes),
      closeConnection: () => closeDevice(device),
      needsRepeatedHello: true,
    };
  } catch (error) {
    await closeDevice(device);
    throw error;
  }
}
