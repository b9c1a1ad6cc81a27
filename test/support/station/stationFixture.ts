import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { watchTransport } from '../../../station/watchTransport';

/** A station with a temporary output directory and a recorded log. */
export async function createStationFixture() {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'probewise-station-'));
  const statusLines = [];
  const log = { printCheckup: () => {}, printStatus: line => statusLines.push(line) };
  const options = { shopName: 'Fixit Corner', outputDirectory, pollIntervalMs: 20, log };
  const controller = new AbortController();
  const watchers = [];
  const listFiles = () => fs.readdir(outputDirectory);

  return {
    options,
    statusLines,
    listFiles,
    addTransport: transport => watchers.push(watchTransport(transport, options, controller.signal)),
    readPayloads: async () => {
      const fileNames = (await listFiles()).filter(name => name.endsWith('.json'));
      return Promise.all(
        fileNames.map(async name =>
          JSON.parse(await fs.readFile(path.join(outputDirectory, name), 'utf8'))
        )
      );
    },
    stopStation: async () => {
      controller.abort();
      await Promise.all(watchers);
      await fs.rm(outputDirectory, { recursive: true });
    },
  };
}
