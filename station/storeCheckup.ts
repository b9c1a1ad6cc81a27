import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import {
  formatSessionId,
  payloadSchema,
  renderReportDocument,
  serializePayload,
  type Payload,
  type ResultTranslator,
} from '@probewise/core';

export interface StoredCheckup {
  reportPath: string;
  /** The latest of the session's other versions in the output directory. */
  otherVersion: { payload: Payload; reportPath: string } | null;
}

export function getRevision({ session }: Payload): number {
  return session.revision ?? 0;
}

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

/** Resolves to null for a file that has been edited or moved since it was stored. */
async function readVersion(jsonPath: string) {
  try {
    const payload = payloadSchema.parse(JSON.parse(await fs.readFile(jsonPath, 'utf8')));
    const { mtimeMs } = await fs.stat(jsonPath);
    return { payload, reportPath: jsonPath.replace(/json$/, 'html'), arrivalTimeMs: mtimeMs };
  } catch {
    return null;
  }
}

/** The session's latest version apart from `ownPath`, by revision and then by arrival. */
async function findOtherVersion(sessionId: string, ownPath: string) {
  const directory = path.dirname(ownPath);
  const jsonPaths = (await fs.readdir(directory))
    .filter(name => name.startsWith(formatSessionId(sessionId)) && name.endsWith('.json'))
    .map(name => path.join(directory, name))
    .filter(jsonPath => jsonPath !== ownPath);
  const versions = (await Promise.all(jsonPaths.map(readVersion)))
    .filter(version => version !== null)
    .filter(({ payload }) => payload.session.id === sessionId)
    .sort((first, second) => first.arrivalTimeMs - second.arrivalTimeMs)
    .sort((first, second) => getRevision(first.payload) - getRevision(second.payload));
  return versions.at(-1) ?? null;
}

/**
 * Writes the payload and its report. The names depend only on the payload, so a repeated one
 * replaces its own files.
 */
export async function storeCheckup(
  t: ResultTranslator,
  outputDirectory: string,
  payload: Payload
): Promise<StoredCheckup> {
  const sessionId = payload.session.id;
  const hash = createHash('sha256').update(serializePayload(payload)).digest('hex').slice(0, 16);
  const revision = String(getRevision(payload)).padStart(3, '0');
  const basePath = path.join(outputDirectory, `${formatSessionId(sessionId)}-v${revision}-${hash}`);
  const reportPath = `${basePath}.html`;
  const jsonPath = `${basePath}.json`;
  await writeFilesDurably(outputDirectory, {
    [reportPath]: renderReportDocument(t, payload),
    [jsonPath]: JSON.stringify(payload, null, 2),
  });
  await syncDirectory(outputDirectory);
  return { reportPath, otherVersion: await findOtherVersion(sessionId, jsonPath) };
}
