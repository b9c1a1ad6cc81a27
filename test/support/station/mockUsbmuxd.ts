import { once } from 'node:events';
import net from 'node:net';

/** 27460 with its bytes swapped, as usbmuxd expects a port. */
const APP_PORT_NUMBER = 0x446b;

function formatPlistValue(value) {
  if (typeof value === 'number') return `<integer>${value}</integer>`;
  if (typeof value === 'string') return `<string>${value}</string>`;
  const entries = Object.entries(value).map(
    ([key, item]) => `<key>${key}</key>${formatPlistValue(item)}`
  );
  return `<dict>${entries.join('')}</dict>`;
}

export function encodeUsbmuxMessage(message) {
  const body = Buffer.from(`<plist version="1.0">${formatPlistValue(message)}</plist>`);
  const header = Buffer.alloc(16);
  [16 + body.length, 1, 8, 1].forEach((field, index) => header.writeUInt32LE(field, 4 * index));
  return Buffer.concat([header, body]);
}

function writeMessage(socket, message) {
  socket.write(encodeUsbmuxMessage(message));
}

function readInteger(request, key) {
  return Number(new RegExp(`${key}</key>\\s*<integer>(\\d+)`).exec(request)[1]);
}

export async function startMockUsbmuxd() {
  const phones = [];
  const sockets = new Set();
  const monitors = [];
  const onListen = jest.fn();

  const announcePhone = (socket, DeviceID) =>
    writeMessage(socket, {
      MessageType: 'Attached',
      DeviceID,
      Properties: { DeviceID, ConnectionType: phones[DeviceID].connectionType },
    });

  function handleRequest(socket, request) {
    if (request.includes('Listen')) {
      writeMessage(socket, { MessageType: 'Result', Number: 0 });
      onListen(socket);
      monitors.push(socket);
      phones.forEach((_, deviceId) => announcePhone(socket, deviceId));
      return;
    }
    const phone = phones[readInteger(request, 'DeviceID')];
    const isAccepted = phone.app !== null && readInteger(request, 'PortNumber') === APP_PORT_NUMBER;
    phone.connectCount += 1;
    writeMessage(socket, { MessageType: 'Result', Number: isAccepted ? 0 : 3 });
    if (isAccepted) phone.app.acceptStream(socket);
  }

  const server = net.createServer(socket => {
    sockets.add(socket);
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    socket.once('data', request => handleRequest(socket, request.toString()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    address: { host: '127.0.0.1', port: server.address().port },
    sockets,
    onListen,
    /** `app` is null while the app is closed. */
    attachPhone: (app, connectionType = 'USB') => {
      phones.push({ app, connectionType, connectCount: 0 });
      monitors.forEach(socket => announcePhone(socket, phones.length - 1));
      return phones.at(-1);
    },
    stopServer: () => {
      sockets.forEach(socket => socket.destroy());
      return once(server.close(), 'close');
    },
  };
}
