import { callStep } from '@/diagnostics/connectivity/callStep';
import { cableStep, padStep } from '@/diagnostics/connectivity/chargingSteps';
import { gpsStep } from '@/diagnostics/connectivity/gpsStep';

import { presentStep } from '../runner/stepPresentation';

import { CallActions, CallView } from './CallViews';
import { ChargingActions, ChargingView } from './ChargingViews';
import { GpsActions, GpsView } from './GpsViews';

export const connectivityPresentations = {
  call: presentStep(callStep, {
    View: CallView,
    Actions: CallActions,
  }),
  cable: presentStep(cableStep, { View: ChargingView, Actions: ChargingActions }),
  pad: presentStep(padStep, {
    View: ChargingView,
    Actions: ChargingActions,
  }),
  gps: presentStep(gpsStep, {
    View: GpsView,
    Actions: GpsActions,
  }),
};
