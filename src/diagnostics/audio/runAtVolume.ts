import type { VolumeControl } from '@/services/audio/audioServices';

/** Runs `task` at `volume`, then restores the user's own level. */
export async function runAtVolume<Result>(
  control: VolumeControl,
  volume: number,
  task: () => Promise<Result>
): Promise<Result> {
  const originalVolume = await control.getVolume();
  try {
    await control.setVolume(volume);
    return await task();
  } finally {
    await control.setVolume(originalVolume);
  }
}
