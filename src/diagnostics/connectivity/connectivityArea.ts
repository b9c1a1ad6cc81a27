import { findAppleModel } from '@/config/appleModels';
import type { Services } from '@/services/services';

import type { DiagnosticArea } from '../runner/step';

import { callStep } from './callStep';
import { chargingStep } from './chargingStep';
import { gpsStep } from './gpsStep';
import { checkBluetooth, checkCellularNetwork, checkNfc, checkWifi } from './radioChecks';

/** An iPad shows its modem only indirectly, which is too weak to overrule the model table. */
async function probeModem({ device, cellular }: Services): Promise<boolean> {
  return findAppleModel(device.info.modelId)?.hardware.cellular ?? cellular.hasModem();
}

export const connectivityArea: DiagnosticArea = {
  // GPS is last, so that its receiver has the whole checkup to find satellites.
  steps: [callStep, chargingStep, gpsStep],
  automaticChecks: [
    { testKey: 'wifi', runCheck: checkWifi },
    { testKey: 'cellular_network', runCheck: checkCellularNetwork },
    { testKey: 'bluetooth', permission: 'bluetooth', runCheck: checkBluetooth },
    { testKey: 'nfc', runCheck: checkNfc },
  ],
  probes: {
    cellular: probeModem,
    calling: ({ cellular }) => cellular.canPlaceCalls(),
    nfc: ({ nfc }) => nfc.isAvailable(),
    // Apple fits a satellite receiver only together with a modem.
    gps: async services => (services.device.info.platform === 'ios' ? probeModem(services) : null),
  },
};
