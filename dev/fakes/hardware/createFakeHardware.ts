import type { HardwareServices, SettingsPage } from '@/services/hardware/hardwareServices';

import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeBattery } from './createFakeBattery';
import { createFakeButtons } from './createFakeButtons';
import { createFakeVibrator } from './createFakeVibrator';

export function createFakeHardware(phone: SimulatedPhone) {
  const totalBytes = phone.spec.totalStorageBytes;
  const state = {
    freeBytes: Math.round(totalBytes * 0.556),
    openedSettingsPage: null as SettingsPage | null,
  };
  const battery = createFakeBattery(phone);
  const buttons = createFakeButtons(phone);
  const vibrator = createFakeVibrator(phone);

  const services: Omit<HardwareServices, 'screen'> = {
    disk: {
      getSpace: () => ({ totalBytes, freeBytes: state.freeBytes }),
      writeAndReadBack: content =>
        content.length > state.freeBytes
          ? Promise.reject(new Error('ENOSPC: no space left on device'))
          : Promise.resolve(phone.isWorking('storage') ? content : content.slice(1)),
    },
    battery: battery.service,
    vibrator: vibrator.service,
    ...buttons.services,
    openSystemSettings: page => {
      state.openedSettingsPage = page;
      return Promise.resolve();
    },
  };
  const userScripts = [...battery.userScripts, buttons.userScript, vibrator.userScript];
  return {
    services,
    userScripts,
    state,
    battery: battery.state,
    buttons: buttons.state,
    vibrator: vibrator.state,
  };
}
