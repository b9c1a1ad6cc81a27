import { createRandom } from '../../random';

export const FRAME_SIZE = { width: 64, height: 48 };

/** The luma at a pixel. `noise` is uniform in [0, 1). */
const PATTERNS = {
  sharp: (x: number, y: number) => getSceneLuma(x, y, 26),
  blurred: (x: number, y: number) => getSceneLuma(x, y, 6),
  black: () => 3,
  flat: (x: number, y: number) => 110 + x / 2 + y / 4,
  stripes: (x: number) => (x % 14 < 7 ? 40 : 200),
  static: (_x: number, _y: number, noise: number) => 250 * noise,
};

export type LumaPattern = keyof typeof PATTERNS;

/** Coarse shapes, which survive defocus, under a fine texture, which does not. */
function getSceneLuma(x: number, y: number, textureAmplitude: number): number {
  const shapes = 45 * Math.sin(x / 5) * Math.cos(y / 4);
  return 120 + shapes + textureAmplitude * Math.sin(1.3 * x) * Math.sin(1.1 * y);
}

const NOISE_LEVEL_COUNT = 3;
const frameCache = new Map<string, Uint8Array>();

/** Frames with an even and an odd `frameIndex` differ by sensor noise. */
export function getLumaFrame(pattern: LumaPattern, frameIndex: number): Uint8Array {
  const seed = 1 + (frameIndex % 2);
  const cacheKey = `${pattern}:${seed}`;
  const cachedLuma = frameCache.get(cacheKey);
  if (cachedLuma !== undefined) return cachedLuma;

  const { width, height } = FRAME_SIZE;
  const random = createRandom(seed);
  const luma = new Uint8Array(width * height).map((_, index) => {
    const noise = random.nextUniform();
    return (
      PATTERNS[pattern](index % width, Math.floor(index / width), noise) + NOISE_LEVEL_COUNT * noise
    );
  });
  frameCache.set(cacheKey, luma);
  return luma;
}
