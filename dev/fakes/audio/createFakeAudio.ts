import type { UserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeVolume } from './createFakeVolume';

export function createFakeAudio(phone: SimulatedPhone) {
  const userScripts: UserScript[] = [];
  const volume = createFakeVolume(phone);
  return { services: { volume: volume.service }, userScripts, volume };
}
