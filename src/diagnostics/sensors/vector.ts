import type { Vector } from '@/services/sensors/sensorsServices';

export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

export function mapAxes<Value>(getValue: (axis: Axis) => Value): Record<Axis, Value> {
  return { x: getValue('x'), y: getValue('y'), z: getValue('z') };
}

export function computeMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function computeCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** `base + factor × addend`. */
export function addScaled(base: Vector, addend: Vector, factor: number): Vector {
  return {
    x: base.x + factor * addend.x,
    y: base.y + factor * addend.y,
    z: base.z + factor * addend.z,
  };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: factor * x, y: factor * y, z: factor * z };
}

/** `value` on `axis`, and 0 on the other two. */
export function createAxisVector(axis: Axis, value: number): Vector {
  const vector = { x: 0, y: 0, z: 0 };
  vector[axis] = value;
  return vector;
}
