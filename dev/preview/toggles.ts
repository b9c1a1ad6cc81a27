import { ACCESSORIES } from '@/diagnostics/runner/accessories';
import { i18n } from '@/i18n';

import { isRowApplicable } from '../faults/faultTable';
import { setMembership, type Row } from '../faults/row';
import type { Simulator } from '../simulator';

export interface Toggle {
  label: string;
  isInitiallyEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function listSurroundings({ phone, connectivity, station }: Simulator): Toggle[] {
  return [
    { label: 'Online', isInitiallyEnabled: true, setEnabled: connectivity.setOnline },
    ...ACCESSORIES.map(accessory => ({
      label: i18n.t(`preparation.accessories.${accessory}.name`),
      isInitiallyEnabled: true,
      setEnabled: (isEnabled: boolean) =>
        setMembership(phone.missingAccessories, accessory, !isEnabled),
    })),
    {
      label: 'Plugged into a shop’s station',
      isInitiallyEnabled: false,
      setEnabled: station.setAttached,
    },
  ];
}

export function listRowToggles(rows: Record<string, Row>, simulator: Simulator): Toggle[] {
  const { spec } = simulator.phone;
  return Object.entries(rows)
    .filter(([, row]) => isRowApplicable(row, spec))
    .map(([id, { label, setEnabled }]) => ({
      label,
      isInitiallyEnabled: spec.brokenComponents.some(component => component === id),
      setEnabled: isEnabled => setEnabled(simulator, isEnabled),
    }));
}
