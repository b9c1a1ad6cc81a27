import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import {
  formatSessionId,
  renderReportDocument,
  serializePayload,
  type Payload,
  type ResultTranslator,
} from '@probewise/core';

/** Makes the renames durable. Windows cannot sync a directory, and NTFS journals them instead. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

/** No file gets its name until all of them are completely on disk. */
async function writeFilesDurably(directory: string, contentsByPath: Record<string, string>) {
  const files = Object.entries(contentsByPath).map(([filePath, content]) => ({
    filePath,
    content,
    temporaryPath: path.join(directory, `.${randomUUID()}.tmp`),
  }));
  try {
    await fs.mkdir(directory, { recursive: true });
    for (const file of files) await fs.writeFile(file.temporaryPath, file.content, { flush: true });
    for (const file of files) await fs.rename(file.temporaryPath, file.filePath);
  } catch (error) {
    await Promise.allSettled(files.map(file => fs.rm(file.temporaryPath)));
    throw error;
  }
}

/**
 * Writes the payload and its report, and resolves to the report's path. The names depend only on
 * the payload, so a repeated one is stored once.
 */
export async function storeCheckup(
  t: ResultTranslator,
  outputDirectory: string,
  payload: Payload
): Promise<string> {
  const hash = createHash('sha256').update(serializePayload(payload)).digest('hex').slice(0, 16);
  const basePath = path.join(outputDirectory, `${formatSessionId(payload.session.id)}-${hash}`);
  const contentsByPath = {
    [`${basePath}.html`]: renderReportDocument(t, payload),
    [`${basePath}.json`]: JSON.stringify(payload, null, 2),
  };
  if (!Object.keys(contentsByPath).every(existsSync))
    await writeFilesDurably(outputDirectory, contentsByPath);
  await syncDirectory(outputDirectory);
  return `${basePath}.html`;
}
