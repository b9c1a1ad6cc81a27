import type { UsbDevice } from 'usb/index';

import { isAccessory, openAccessory, startAccessoryMode } from './openAccessory';
import type { PhoneConnection, Transport } from './transport';

const APPLE_VENDOR_ID = 0x05ac;

/** Phones declare their class per interface, as a composite device, or as vendor-specific. */
const PHONE_DEVICE_CLASSES = [0x00, 0xef, 0xff];
const IMAGING_CLASS = 0x06;
const VENDOR_CLASS = 0xff;
const ADB_SUBCLASS = 0x42;

const MAX_HANDSHAKE_ATTEMPTS = 5;

function canBePhone({ vendorId, deviceClass }: UsbDevice): boolean {
  return vendorId !== APPLE_VENDOR_ID && PHONE_DEVICE_CLASSES.includes(deviceClass);
}

/** A phone offers file transfer or debugging, or nothing standard while it only charges. */
function hasPhoneInterfaces({ configurations }: UsbDevice): boolean {
  const interfaces = configurations.flatMap(configuration =>
    configuration.interfaces.map(({ alternate }) => alternate)
  );
  return (
    interfaces.every(({ interfaceClass }) => interfaceClass === VENDOR_CLASS) ||
    interfaces.some(
      ({ interfaceClass, interfaceSubclass, interfaceName }) =>
        interfaceClass === IMAGING_CLASS ||
        interfaceName === 'MTP' ||
        (interfaceClass === VENDOR_CLASS && interfaceSubclass === ADB_SUBCLASS)
    )
  );
}

function getPortName({ bus, address, vendorId, productId }: UsbDevice): string {
  const ids = [vendorId, productId].map(id => id.toString(16).padStart(4, '0'));
  return `USB device ${ids.join(':')} at ${bus}-${address}`;
}

export function createAndroidTransport(listDevices: () => Promise<UsbDevice[]>): Transport {
  /** The handshakes that each attached device has left, by port name. */
  const remainingAttempts = new Map<string, number>();

  async function openConnection(device: UsbDevice): Promise<PhoneConnection | null> {
    if (isAccessory(device)) return openAccessory(device);

    const name = getPortName(device);
    const result = hasPhoneInterfaces(device) ? await startAccessoryMode(device) : 'unsupported';
    if (result === 'unsupported') remainingAttempts.set(name, 0);
    if (result !== 'unanswered') return null;

    const attemptCount = (remainingAttempts.get(name) ?? MAX_HANDSHAKE_ATTEMPTS) - 1;
    remainingAttempts.set(name, attemptCount);
    if (attemptCount > 0) return null;
    throw new Error(
      `no reply to ${MAX_HANDSHAKE_ATTEMPTS} accessory requests. If it is a phone, unlock it and plug it in again`
    );
  }

  return {
    name: 'Android (USB)',
    listPorts: async () => {
      const ports = (await listDevices()).filter(canBePhone).map(device => ({
        name: getPortName(device),
        openConnection: () => openConnection(device),
      }));
      for (const name of remainingAttempts.keys()) {
        if (!ports.some(port => port.name === name)) remainingAttempts.delete(name);
      }
      return ports.filter(({ name }) => remainingAttempts.get(name) !== 0);
    },
  };
}
