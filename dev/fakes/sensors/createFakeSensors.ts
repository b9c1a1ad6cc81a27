import type { UserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

export function createFakeSensors(phone: SimulatedPhone) {
  const userScripts: UserScript[] = [];
  return { services: {}, userScripts, phone };
}
