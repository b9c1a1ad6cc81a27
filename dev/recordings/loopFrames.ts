import type { DepthFrame } from '@/services/depth/depthServices';

/** Plays `frames` forwards and backwards at their own rate for `durationMs`. One frame is not looped. */
export function loopFrames(frames: DepthFrame[], durationMs: number): DepthFrame[] {
  const [firstFrame, secondFrame] = frames;
  if (firstFrame === undefined || secondFrame === undefined) return frames;
  const intervalMs = secondFrame.timestampMs - firstFrame.timestampMs;
  const cycle = [...frames, ...frames.slice(1, -1).reverse()];
  return Array.from({ length: Math.ceil(durationMs / intervalMs) }, (_, index) => ({
    ...(cycle[index % cycle.length] ?? firstFrame),
    timestampMs: index * intervalMs,
  }));
}
