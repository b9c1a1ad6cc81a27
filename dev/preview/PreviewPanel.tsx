import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import { DEVICE_IDS, DEVICE_SPECS, type DeviceId } from '../devices';
import { CONDITIONS, FAULTS } from '../faults/faultTable';
import type { Simulator } from '../simulator';

import { listRowToggles, listSurroundings, type Toggle } from './toggles';
import './preview.css';

interface ToggleGroupProps {
  title: string;
  toggles: Toggle[];
}

function ToggleGroup({ title, toggles }: ToggleGroupProps) {
  return (
    <details>
      <summary>{title}</summary>
      <div role="group" aria-label={title}>
        {toggles.map(({ label, isInitiallyEnabled, setEnabled }) => (
          <label key={label}>
            <input
              type="checkbox"
              defaultChecked={isInitiallyEnabled}
              onChange={event => setEnabled(event.target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
    </details>
  );
}

interface PreviewPanelProps {
  deviceId: DeviceId;
  simulator: Simulator;
}

/** The controls beside the phone in a desktop browser. */
export function PreviewPanel({ deviceId, simulator }: PreviewPanelProps) {
  const { phone } = simulator;
  const activities = useSyncExternalStore(phone.subscribeToActivities, () =>
    phone.listActivities().join(' · ')
  );
  return createPortal(
    <aside id="simulator" data-tablet={phone.spec.info.isTablet}>
      <h2>Simulated hardware</h2>
      <p>
        The app is real; the sensor readings are simulated. The simulated device makes the physical
        gestures itself, so a mouse is all you need.
      </p>
      <label>
        <h3>Device</h3>
        <select
          value={deviceId}
          onChange={event => window.location.assign(`?device=${event.target.value}`)}
        >
          {DEVICE_IDS.map(id => (
            <option key={id} value={id}>
              {DEVICE_SPECS[id].description}
            </option>
          ))}
        </select>
      </label>
      <ToggleGroup title="Surroundings" toggles={listSurroundings(simulator)} />
      <ToggleGroup title="Conditions" toggles={listRowToggles(CONDITIONS, simulator)} />
      <ToggleGroup title="Faults" toggles={listRowToggles(FAULTS, simulator)} />

      <h3>What the device is doing</h3>
      <output>{activities === '' ? 'Idle' : activities}</output>
    </aside>,
    document.body
  );
}
