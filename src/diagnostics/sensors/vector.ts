import type { Vector } from '@/services/sensors/sensorsServices';

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };

export function computeMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function computeDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** `base + factor × addend`. */
export function addScaled(base: Vector, addend: Vector, factor: number): Vector {
  return {
    x: base.x + factor * addend.x,
    y: base.y + factor * addend.y,
    z: base.z + factor * addend.z,
  };
}
