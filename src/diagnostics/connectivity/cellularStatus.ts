import type { CellularStatus } from '@/services/connectivity/connectivityServices';

/** Without a usable SIM, a modem can still attach to a network for emergency calls. */
export function isRegisteredWithSim({ simState, isRegistered }: CellularStatus): boolean {
  return isRegistered && simState !== 'absent' && simState !== 'locked';
}
