import type { ComponentKey } from '@probewise/core';

import { QUIET_ROOM_RMS } from '../fakes/audio/FakeAudioHardware';
import type { Simulator } from '../simulator';

export interface Condition {
  label: string;
  isInitiallyEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

const NOISY_ROOM_RMS = 0.3;

const BREAKABLE_COMPONENTS: [ComponentKey, string][] = [
  ['depth_sensor', 'Depth sensor'],
  ['face_mapping', 'Face mapping'],
  ['touchscreen', 'Touch screen'],
  ['loudspeaker', 'Loudspeaker'],
  ['camera_main', 'Main camera'],
  ['gyroscope', 'Gyroscope'],
];

export function listSurroundings({
  audio,
  connectivity,
  hardware,
  station,
}: Simulator): Condition[] {
  return [
    { label: 'Online', isInitiallyEnabled: true, setEnabled: connectivity.setOnline },
    {
      label: 'SIM inserted',
      isInitiallyEnabled: true,
      setEnabled: isEnabled => {
        connectivity.cellular.simState = isEnabled ? 'ready' : 'absent';
      },
    },
    {
      label: 'Chargers',
      isInitiallyEnabled: true,
      setEnabled: isEnabled => {
        hardware.battery.chosenChargers = isEnabled
          ? { cable: 'cable', wireless: 'wireless' }
          : { cable: null, wireless: null };
      },
    },
    {
      label: 'Noisy room',
      isInitiallyEnabled: false,
      setEnabled: isEnabled => {
        audio.hardware.roomNoiseRms = isEnabled ? NOISY_ROOM_RMS : QUIET_ROOM_RMS;
      },
    },
    {
      label: 'Plugged into a shop’s station',
      isInitiallyEnabled: false,
      setEnabled: station.setAttached,
    },
  ];
}

export function listFaults({ phone }: Simulator): Condition[] {
  return BREAKABLE_COMPONENTS.filter(([component]) => phone.components.has(component)).map(
    ([component, label]) => ({
      label,
      isInitiallyEnabled: phone.spec.brokenComponents.includes(component),
      setEnabled: isEnabled => {
        if (isEnabled) phone.brokenComponents.add(component);
        else phone.brokenComponents.delete(component);
      },
    })
  );
}
