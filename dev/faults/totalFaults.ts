import { COMPONENT_KEYS, TEST_DEFINITIONS, type ComponentKey } from '@probewise/core';

import { setMembership, type Fault } from './row';

const SKIP = { ios: 'skip', android: 'skip' } as const;
const ANY = { ios: 'any', android: 'any' } as const;

const ACCEPTED_AFFIRMING_OUTCOMES: Partial<
  Record<ComponentKey, Fault['acceptedAffirmingOutcomes']>
> = {
  ultra_wideband: { ios: 'skip' },
  wifi: SKIP,
  cellular: SKIP,
  bluetooth: SKIP,
  nfc: { android: 'skip' },
  gps: SKIP,
  charging_wired: SKIP,
  charging_wireless: SKIP,
  display: ANY,
  headphones: ANY,
  button_mute: ANY,
  button_camera: ANY,
  flash: ANY,
  vibration: { ios: 'any' },
  calling: ANY,
  ambient_light: { ios: 'any' },
};

function createTotalFault(component: ComponentKey): Fault {
  return {
    label: `Dead ${component.replaceAll('_', ' ')}`,
    testKeys: TEST_DEFINITIONS.filter(test => test.component === component).map(({ key }) => key),
    acceptedAffirmingOutcomes: ACCEPTED_AFFIRMING_OUTCOMES[component],
    setEnabled: ({ phone }, isEnabled) =>
      setMembership(phone.brokenComponents, component, isEnabled),
  };
}

/** Each component's typical total fault, under the component's key. */
export const TOTAL_FAULTS: Record<string, Fault> = Object.fromEntries(
  COMPONENT_KEYS.map(component => [component, createTotalFault(component)])
);
