import type { ComponentKey } from '@probewise/core';

import type { Services } from '@/services/services';

/**
 * Whether the system lists a component; null when no API can tell. A probe never shows a dialog,
 * and a denied permission, a radio that is switched off or an empty list never makes it false.
 */
export type ComponentProbe = (services: Services) => Promise<boolean | null>;

/** A component without a probe is present, unless the model is known to lack it. */
export type ComponentProbes = Partial<Record<ComponentKey, ComponentProbe>>;
