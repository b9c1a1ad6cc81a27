import { convertToGb, estimateAdvertisedGb } from '@probewise/core';

import type { Services } from '@/services/services';

import type { Verdict } from '../runner/verdict';

/** Below this, the system may refuse a write from a healthy disk. */
const MIN_FREE_BYTES = 50e6;

/** About 64 KB of text, which spans several flash pages. */
const TEST_FILE_REPEAT_COUNT = 1820;

/** The result holds no free space, which Apple's rules forbid sending off the device. */
export async function checkStorage({ disk, createUuid }: Services): Promise<Verdict> {
  const space = disk.getSpace();
  if (space === null) throw new Error('disk.getSpace() returned null');

  const capacity = {
    advertisedGb: estimateAdvertisedGb(space.totalBytes),
    usableGb: convertToGb(space.totalBytes),
  };
  if (space.freeBytes < MIN_FREE_BYTES) {
    return { status: 'blocked', reason: 'storage_full', measured: capacity };
  }
  const content = createUuid().repeat(TEST_FILE_REPEAT_COUNT);
  const isFileIntact = (await disk.writeAndReadBack(content)) === content;
  const measured = { ...capacity, isFileIntact };
  return isFileIntact
    ? { status: 'pass', measured }
    : { status: 'fail', reason: 'storage_corrupt', measured };
}
