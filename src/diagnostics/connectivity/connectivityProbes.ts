import { findAppleModel } from '@/config/appleModels';
import type { Services } from '@/services/services';

import type { ComponentProbes } from '../capabilities/probe';

/** An iPad shows its modem only indirectly, which is too weak to overrule the model table. */
async function probeModem({ device, cellular }: Services): Promise<boolean> {
  return findAppleModel(device.info.modelId)?.hardware.cellular ?? cellular.hasModem();
}

export const connectivityProbes: ComponentProbes = {
  cellular: probeModem,
  calling: ({ cellular }) => cellular.canPlaceCalls(),
  nfc: ({ nfc }) => nfc.isAvailable(),
  // Apple fits a satellite receiver only together with a modem.
  gps: async services => (services.device.info.platform === 'ios' ? probeModem(services) : null),
};
