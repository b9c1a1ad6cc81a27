import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Duplex, PassThrough } from 'node:stream';

const PACKET_SIZE = 512;
const ENDPOINTS = [
  { endpointNumber: 1, direction: 'in', packetSize: PACKET_SIZE },
  { endpointNumber: 2, direction: 'out', packetSize: PACKET_SIZE },
];

export function createMockUsbBus() {
  const devices = new Set();
  const detachController = new AbortController();
  let lastAddress = 0;

  function attachDevice(interfaceClass, members = {}) {
    const configuration = {
      configurationValue: 1,
      interfaces: [{ alternate: { interfaceClass, endpoints: ENDPOINTS } }],
    };
    const device = {
      bus: '1',
      address: (lastAddress += 1),
      vendorId: 0x04e8,
      productId: 0x6860,
      deviceClass: 0,
      configuration,
      configurations: [configuration],
      open: jest.fn(async () => (device.opened = true)),
      close: async () => (device.opened = false),
      ...members,
    };
    devices.add(device);
    return device;
  }

  function attachAccessory(phone) {
    const toStation = new PassThrough();
    let isClaimed = false;
    const device = attachDevice(0xff, {
      vendorId: 0x18d1,
      productId: 0x2d00,
      claimInterface: async index => (isClaimed = device.opened && index === 0),
      transferOut: async (endpointNumber, bytes) => {
        assert(isClaimed && endpointNumber === 2);
        if (phone.app?.stream === null) {
          phone.app.acceptStream(
            new Duplex({ read: () => {}, write: toStation.write.bind(toStation) })
          );
        }
        phone.app?.stream.push(bytes);
      },
      transferIn: async (endpointNumber, length) => {
        assert(isClaimed && endpointNumber === 1 && length % PACKET_SIZE === 0);
        const { signal } = detachController;
        while (toStation.readableLength === 0) await once(toStation, 'readable', { signal });
        const packet = toStation.read(Math.min(length, toStation.readableLength));
        return { status: 'ok', data: new DataView(Uint8Array.from(packet).buffer) };
      },
      selectConfiguration: async () => {
        assert(!phone.isConfigured, 'selecting the configuration again ends accessory mode');
        phone.isConfigured = true;
      },
    });
    Object.defineProperty(device, 'configuration', {
      get: () => {
        assert(phone.isConfigured, 'configuration error: device is not configured');
        return device.configurations[0];
      },
    });
  }

  /** A phone that becomes an accessory only after the complete handshake, in order. */
  function attachPhone(app, { isConfigured = true, failingRequestCount = 0 } = {}) {
    const phone = { app, isConfigured, requestCount: 0 };
    let identityStrings = null;
    const checkSetup = ({ requestType, recipient, value }) =>
      assert(device.opened && requestType === 'vendor' && recipient === 'device' && value === 0);

    const device = attachDevice(0x06, {
      controlTransferIn: async (setup, length) => {
        checkSetup(setup);
        assert(setup.request === 51 && length === 2);
        phone.requestCount += 1;
        assert(phone.requestCount > failingRequestCount, 'controlTransferIn error: timed out');
        identityStrings = [];
        return { status: 'ok', data: new DataView(Uint8Array.of(2, 0).buffer) };
      },
      controlTransferOut: async (setup, bytes) => {
        checkSetup(setup);
        if (setup.request === 52) {
          identityStrings[setup.index] = Buffer.from(bytes).toString();
          return;
        }
        assert.equal(setup.request, 53);
        assert.match(identityStrings.join(''), /^Probewise\0Station\0([^\0]*\0){4}$/);
        devices.delete(device);
        attachAccessory(phone);
      },
    });
    return phone;
  }

  /** Fails the pending reads, as pulling the cables does. */
  function detachDevices() {
    devices.clear();
    detachController.abort();
  }

  return { attachDevice, attachPhone, detachDevices, listDevices: async () => [...devices] };
}
