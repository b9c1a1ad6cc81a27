import { callStep } from '@/diagnostics/connectivity/callStep';
import { chargingStep, getCharger } from '@/diagnostics/connectivity/chargingStep';
import { gpsStep } from '@/diagnostics/connectivity/gpsStep';

import { presentStep, type AreaPresentation } from '../runner/stepPresentation';

import { CallActions, CallView } from './CallViews';
import { ChargingActions, ChargingView } from './ChargingViews';
import { GpsActions, GpsView } from './GpsViews';

export const connectivityPresentation: AreaPresentation = {
  steps: [
    presentStep(callStep, {
      View: CallView,
      Actions: CallActions,
      getInstruction: t => t('connectivity.call.instruction'),
    }),
    presentStep(chargingStep, {
      View: ChargingView,
      Actions: ChargingActions,
      getInstruction: (t, testKeys) =>
        t(`connectivity.charging.${getCharger(testKeys)}.instruction`),
    }),
    presentStep(gpsStep, {
      View: GpsView,
      Actions: GpsActions,
      getInstruction: t => t('connectivity.gps.instruction'),
    }),
  ],
};
