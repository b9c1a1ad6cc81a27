import { File, Paths } from 'expo-file-system';

import type { DiskService } from './hardwareServices';

export const diskAdapter: DiskService = {
  getSpace: () => {
    // The iOS module returns null on failure, although its types say number.
    const totalBytes = Paths.totalDiskSpace as number | null;
    const freeBytes = Paths.availableDiskSpace as number | null;
    return totalBytes === null || freeBytes === null ? null : { totalBytes, freeBytes };
  },
  writeAndReadBack: async content => {
    const file = new File(Paths.cache, 'storage-test.txt');
    try {
      file.write(content);
      return await file.text();
    } finally {
      if (file.exists) file.delete();
    }
  },
};
