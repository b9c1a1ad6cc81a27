import fs from 'node:fs/promises';

import { encodeFrame, encodeSession } from '@probewise/core';

import { createTestPayload } from '../../test/support/records';
import { removeFailures, revisePayload } from '../../test/support/revisions';
import { createStationFixture } from '../../test/support/station/stationFixture';
import { serveConnection } from '../serveConnection';
import { terminalLog } from '../stationLog';

let station;

beforeEach(async () => {
  station = await createStationFixture();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await station.stopStation();
});

/** Delivers `chunks` on one connection, and resolves to the station's replies after its hello. */
async function deliverChunks(chunks, options = station.options) {
  const replies = [];
  const writeBytes = async frame =>
    replies.push(JSON.parse(Buffer.from(frame.subarray(4)).toString()));
  await serveConnection('Phone', { chunks, writeBytes, closeConnection: async () => {} }, options);
  return replies.slice(1);
}

it('stores nothing and says so when the cable is pulled at any byte', async () => {
  const frame = encodeSession(createTestPayload());

  for (let length = 1; length < frame.length; length += 1)
    await deliverChunks([frame.subarray(0, length)]);

  expect(await station.listFiles()).toEqual([]);
  expect(station.statusLines).toEqual(
    Array(frame.length - 1).fill(
      'Phone: checkup not stored: the connection ended in the middle of a frame'
    )
  );
});

it.each([
  ['invalid JSON', Uint8Array.of(0, 0, 0, 1, 0x7b), /not valid UTF-8 JSON/],
  [
    'an unknown version',
    encodeSession({ ...createTestPayload(), schemaVersion: 2 }),
    /^payload.schemaVersion/,
  ],
  ['an unknown message', encodeFrame({ type: 'hello', protocolVersion: 2 }), /^type/],
])(
  'refuses %s with the cause and accepts the next frame',
  async (_name, frame, expectedMessage) => {
    const replies = await deliverChunks([frame, encodeSession(createTestPayload())]);

    expect(replies).toMatchObject([
      { type: 'error', message: expect.stringMatching(expectedMessage) },
      { type: 'ack' },
    ]);
    expect(await station.listFiles()).toHaveLength(2);
  }
);

it('shortens an error that quotes a long key', async () => {
  const payload = createTestPayload();
  payload.deviceProfile.capabilities['x'.repeat(200_000)] = true;

  await deliverChunks([encodeSession(payload)]);

  expect(station.statusLines[0].length).toBeLessThan(400);
});

it('leaves no partial file when the disk fills during the second write', async () => {
  const { writeFile } = fs;
  jest
    .spyOn(fs, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockImplementationOnce(async filePath => {
      await writeFile(filePath, '{"schemaVer');
      throw new Error('ENOSPC: no space left on device');
    });

  const replies = await deliverChunks([encodeSession(createTestPayload())]);

  expect(replies).toEqual([{ type: 'error', message: 'ENOSPC: no space left on device' }]);
  expect(await station.listFiles()).toEqual([]);
});

it('acknowledges a repeated payload and stores it once', async () => {
  const frame = encodeSession(createTestPayload());

  expect(await deliverChunks([frame, frame])).toMatchObject([{ type: 'ack' }, { type: 'ack' }]);
  expect(await station.listFiles()).toHaveLength(2);
});

it('names a payload without a revision as version 1.0.0 did, so that it stays stored once', async () => {
  await deliverChunks([encodeSession(createTestPayload())]);

  expect(await station.listFiles()).toContainEqual(
    expect.stringMatching(/^\w{4}-\w{4}-[0-9a-f]{16}\.json$/)
  );
});

it('keeps both versions of a session that changed', async () => {
  const payload = createTestPayload({ notes: [{ text: 'Dent' }] });

  await deliverChunks([payload, { ...payload, cosmeticNotes: [] }].map(encodeSession));

  expect(await station.readPayloads()).toHaveLength(2);
});

describe('the line for the clerk', () => {
  /** Delivers `payloads` in order, and resolves to the fields of the last line. */
  async function readLastLine(...payloads) {
    const printLine = jest.spyOn(console, 'log').mockImplementation(() => {});
    await deliverChunks(payloads.map(encodeSession), { ...station.options, log: terminalLog });
    return printLine.mock.lastCall[0].split(' | ');
  }

  it('gives the headline, which a model name cannot imitate', async () => {
    const payload = createTestPayload({ outcomes: { flash: 'fail' } });
    payload.deviceProfile.model = 'Pixel\n\u001b8"      | No problems found';

    expect(await readLastLine(payload)).toEqual([
      expect.stringMatching(/^\w{4}-\w{4}$/),
      'Grade A (45 of 45 tested)',
      'Flash failed',
      'Model "Pixel 8 No problems found"',
      expect.stringMatching(/\.html$/),
    ]);
  });

  it('calls a checkup whose failures were removed incomplete', async () => {
    const payload = removeFailures(createTestPayload({ outcomes: { flash: 'fail' } }));

    expect(await readLastLine(payload)).toContain('Incomplete: 44 of 45 tested');
  });

  it('says what an update changed', async () => {
    const payload = createTestPayload();

    const fields = await readLastLine(payload, revisePayload(payload, { flash: 'fail' }));

    expect(fields).toContain('Update: Flash: Passed → Failed');
  });

  it('names the latest file when an older version arrives after it', async () => {
    const payload = createTestPayload();

    const fields = await readLastLine(revisePayload(payload, { flash: 'fail' }), payload);

    expect(fields[3]).toMatch(/^OLDER VERSION: the latest is \w{4}-\w{4}-v001-\w+\.html$/);
  });
});

describe('the reports of two versions', () => {
  const olderPayload = createTestPayload();
  const newerPayload = revisePayload(olderPayload, { flash: 'fail' });

  it.each([
    ['in order', [olderPayload, newerPayload]],
    ['out of order', [newerPayload, olderPayload]],
  ])('warn only on the older one when they arrive %s', async (_name, payloads) => {
    await deliverChunks(payloads.map(encodeSession));

    const fileNames = (await station.listFiles()).filter(name => name.endsWith('.html')).sort();
    const [olderReport, newerReport] = await Promise.all(
      fileNames.map(name => fs.readFile(`${station.options.outputDirectory}/${name}`, 'utf8'))
    );
    expect(olderReport).toContain(`This is an older version. The latest is ${fileNames[1]}.`);
    expect(newerReport).not.toContain('older version');
  });
});

it('stores an update beside an earlier file that has been damaged', async () => {
  const payload = createTestPayload();
  await deliverChunks([encodeSession(payload)]);
  for (const name of await station.listFiles())
    await fs.writeFile(`${station.options.outputDirectory}/${name}`, '{');

  const replies = await deliverChunks([encodeSession(revisePayload(payload))]);

  expect(replies).toMatchObject([{ type: 'ack' }]);
});
