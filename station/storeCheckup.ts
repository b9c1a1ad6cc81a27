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

interface Version {
  payload: Payload;
  reportPath: string;
}

export interface StoredCheckup {
  reportPath: string;
  /** Differs from `reportPath` when the output directory has a later version of the session. */
  latestReportPath: string;
  previousPayload: Payload | undefined;
}

function getRevision({ session }: Payload): number {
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

/** The session's stored versions apart from `excludedPath`, in order of arrival. */
async function listOtherVersions(sessionId: string, excludedPath: string): Promise<Version[]> {
  const directory = path.dirname(excludedPath);
  const jsonPaths = (await fs.readdir(directory))
    .filter(name => name.startsWith(formatSessionId(sessionId)) && name.endsWith('.json'))
    .map(name => path.join(directory, name))
    .filter(jsonPath => jsonPath !== excludedPath);
  return (await Promise.all(jsonPaths.map(readVersion)))
    .filter(version => version !== null)
    .filter(({ payload }) => payload.session.id === sessionId)
    .sort((first, second) => first.arrivalTimeMs - second.arrivalTimeMs);
}

/** Depends only on `payload`, so that a repeated one replaces its own files. */
function getBaseName(payload: Payload): string {
  const hash = createHash('sha256').update(serializePayload(payload)).digest('hex').slice(0, 16);
  const { id, revision } = payload.session;
  const versionPart = revision === undefined ? '' : `-v${String(revision).padStart(3, '0')}`;
  return `${formatSessionId(id)}${versionPart}-${hash}`;
}

/** Writes `payload` and its report, and adds a warning to the report of every version but the latest. */
export async function storeCheckup(
  t: ResultTranslator,
  outputDirectory: string,
  payload: Payload
): Promise<StoredCheckup> {
  const basePath = path.join(outputDirectory, getBaseName(payload));
  const jsonPath = `${basePath}.json`;
  const receivedVersion = { payload, reportPath: `${basePath}.html` };
  await fs.mkdir(outputDirectory, { recursive: true });

  const versions = [...(await listOtherVersions(payload.session.id, jsonPath)), receivedVersion];
  // The sort is stable, so equal revisions stay in order of arrival.
  versions.sort((first, second) => getRevision(first.payload) - getRevision(second.payload));
  const latestVersion = versions.at(-1) ?? receivedVersion;
  const warning = `This is an older version. The latest is ${path.basename(latestVersion.reportPath)}.`;

  const contentsByPath = { [jsonPath]: JSON.stringify(payload, null, 2) };
  for (const version of versions) {
    const options = version === latestVersion ? {} : { warning };
    contentsByPath[version.reportPath] = renderReportDocument(t, version.payload, options);
  }
  await writeFilesDurably(outputDirectory, contentsByPath);
  await syncDirectory(outputDirectory);
  return {
    reportPath: receivedVersion.reportPath,
    latestReportPath: latestVersion.reportPath,
    previousPayload: versions[versions.indexOf(receivedVersion) - 1]?.payload,
  };
}
