import type { SimulatedPhone } from '../SimulatedPhone';

/** Shows `caption` in the preview until `action` settles. */
export function performActivity(
  phone: SimulatedPhone,
  caption: string,
  action: Promise<void>
): Promise<void> {
  return action.finally(phone.startActivity(caption));
}
