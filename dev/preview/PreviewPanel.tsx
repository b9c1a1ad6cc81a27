import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import { DEVICE_IDS, DEVICE_SPECS, type DeviceId } from '../devices';
import type { Simulator } from '../simulator';

import { listFaults, listSurroundings, type Condition } from './conditions';
import './preview.css';

interface ConditionGroupProps {
  title: string;
  conditions: Condition[];
}

function ConditionGroup({ title, conditions }: ConditionGroupProps) {
  return (
    <>
      <h3>{title}</h3>
      <div role="group" aria-label={title}>
        {conditions.map(({ label, isInitiallyEnabled, setEnabled }) => (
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
    </>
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
      <ConditionGroup title="Surroundings" conditions={listSurroundings(simulator)} />
      <ConditionGroup title="Broken parts" conditions={listFaults(simulator)} />

      <h3>What the device is doing</h3>
      <output>{activities === '' ? 'Idle' : activities}</output>
    </aside>,
    document.body
  );
}
