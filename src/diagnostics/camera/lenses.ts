import type {
  CameraProbeService,
  LensDescriptor,
  PreviewTarget,
} from '@/services/camera/cameraServices';
import { readWithRetries } from '@/utils/polling';

export const LENS_KEYS = [
  'camera_main',
  'camera_ultrawide',
  'camera_telephoto',
  'camera_front',
  'camera_extra',
] as const;

export type LensKey = (typeof LENS_KEYS)[number];

export type Lens = LensDescriptor & {
  testKey: LensKey;
  /** Null for a lens that the preview cannot select: on Android, all but each side's default. */
  previewTarget: PreviewTarget | null;
};

/** Relative to the main lens, ultra-wide lenses magnify 0.5 to 0.7 times and telephotos 2 or more. */
const MAX_ULTRAWIDE_ZOOM = 0.8;
const MIN_TELEPHOTO_ZOOM = 1.5;

/** Android numbers the default back and front cameras before all others. */
const ANDROID_DEFAULT_CAMERA_IDS = ['0', '1'];

/** One read a second. Intact phones sometimes list no camera for a moment. */
const MAX_LIST_READ_COUNT = 3;

function isAuxiliary({ id, hasAutofocus }: LensDescriptor): boolean {
  return !ANDROID_DEFAULT_CAMERA_IDS.includes(id) && !hasAutofocus;
}

function classifyLens({ facing, optics }: LensDescriptor, defaultLens: LensDescriptor): LensKey {
  if (facing === 'front') return 'camera_front';
  if ('type' in optics) return optics.type === 'wide' ? 'camera_main' : `camera_${optics.type}`;

  // Without the main camera, the lens that is listed first must not pass in its place.
  if (isAuxiliary(defaultLens)) return 'camera_extra';

  const reference = 'type' in defaultLens.optics ? optics : defaultLens.optics;
  const zoom =
    (optics.focalLengthMm * reference.sensorWidthMm) /
    (reference.focalLengthMm * optics.sensorWidthMm);
  if (zoom < MAX_ULTRAWIDE_ZOOM) return 'camera_ultrawide';
  return zoom > MIN_TELEPHOTO_ZOOM ? 'camera_telephoto' : 'camera_main';
}

/** An iPad with Center Stage lists its one front lens as both wide and ultra-wide. */
function getIdentity({ id, facing, optics }: LensDescriptor): string | number {
  if (!('type' in optics)) return optics.focalLengthMm;
  return facing === 'front' ? facing : id;
}

/** Android vendors list one lens under several ids, and add logical cameras that combine lenses. */
function removeAliases(descriptors: readonly LensDescriptor[]): LensDescriptor[] {
  const candidates = descriptors.filter(
    ({ optics }, index) => index === 0 || 'type' in optics || !optics.isLogical
  );
  const identities = candidates.map(getIdentity);
  return candidates.filter((lens, index) => identities.indexOf(getIdentity(lens)) === index);
}

/** Gives each lens its test, in the order of the tests. A second lens of one kind is an extra. */
export function classifyLenses(descriptors: readonly LensDescriptor[]): Lens[] {
  const lenses: Lens[] = [];
  for (const facing of ['back', 'front'] as const) {
    const sideLenses = removeAliases(descriptors.filter(lens => lens.facing === facing));
    sideLenses.forEach((lens, index) => {
      const key = classifyLens(lens, sideLenses[0] ?? lens);
      const lensName = 'name' in lens.optics ? lens.optics.name : undefined;
      lenses.push({
        ...lens,
        testKey: lenses.some(({ testKey }) => testKey === key) ? 'camera_extra' : key,
        previewTarget: lensName !== undefined || index === 0 ? { facing, lensName } : null,
      });
    });
  }
  return LENS_KEYS.flatMap(key => lenses.filter(({ testKey }) => testKey === key));
}

export async function listLenses(cameraProbe: CameraProbeService): Promise<Lens[]> {
  const isListed = (descriptors: LensDescriptor[]) => descriptors.length > 0;
  const { signal } = new AbortController();
  return classifyLenses(
    await readWithRetries(cameraProbe.listLenses, isListed, signal, MAX_LIST_READ_COUNT)
  );
}

export async function findMainLens(cameraProbe: CameraProbeService): Promise<Lens | undefined> {
  return (await listLenses(cameraProbe)).find(({ testKey }) => testKey === 'camera_main');
}
