import type { UsbDevice } from 'usb/index';

import { isAccessory, openAccessory, startAccessoryMode } from './openAccessory';
import type { PhoneConnection, Transport } from './transport';

const APPLE_VENDOR_ID = 0x05ac;

/** Phones declare their class per interface, as a composite device, or as vendor-specific. */
const PHONE_DEVICE_CLASSES = [0x00, 0xef, 0xff];
const IMAGING_CLASS = 0x06;
const VENDOR_CLASS = 0xff;
const ADB_SUBCLASS = 0x42;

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
  /** The attached devices that turned out not to be Android phones. */
  let ignoredNames = new Set<string>();

  async function openConnection(device: UsbDevice): Promise<PhoneConnection | null> {
    if (isAccessory(device)) return openAccessory(device);
    const isSwitching = hasPhoneInterfaces(device) && (await startAccessoryMode(device));
    if (!isSwitching) ignoredNames.add(getPortName(device));
    return null;
  }

  return {
    name: 'Android (USB)',
    listPorts: async () => {
      const ports = (await listDevices()).filter(canBePhone).map(device => ({
        name: getPortName(device),
        openConnection: () => openConnection(device),
      }));
      ignoredNames = new Set(ports.map(({ name }) => name).filter(name => ignoredNames.has(name)));
      return ports.filter(({ name }) => !ignoredNames.has(name));
    },
  };
}
