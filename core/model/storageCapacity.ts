const BYTES_PER_GB = 1e9;
const BYTES_PER_GIB = 2 ** 30;
const GB_PER_TB = 1024;

export function convertToGb(byteCount: number): number {
  return Math.round((10 * byteCount) / BYTES_PER_GB) / 10;
}

/**
 * The capacity printed on the box. Devices report the data partition (97 GB of 128), the decimal
 * size or the binary size (137.4 GB), and flash memory is sold in powers of two.
 */
export function estimateAdvertisedGb(totalBytes: number): number {
  return Math.ceil(2 ** Math.ceil(Math.log2(totalBytes / BYTES_PER_GIB)));
}

/** "256 GB" or "1 TB". */
export function formatCapacity(advertisedGb: number): string {
  return advertisedGb < GB_PER_TB ? `${advertisedGb} GB` : `${advertisedGb / GB_PER_TB} TB`;
}
