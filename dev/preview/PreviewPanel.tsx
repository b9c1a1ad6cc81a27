import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import { DEVICE_IDS, DEVICE_SPECS, type DeviceId } from '../devices';
import type { Simulator } from '../simulator';

import './preview.css';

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
        The app is real; the sensor readings are simulated. The simulated phone makes the physical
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
      <h3>Surroundings</h3>
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={event => simulator.connectivity.setOnline(event.target.checked)}
        />
        Online
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => simulator.station.setAttached(event.target.checked)}
        />
        Plugged into a shop’s station
      </label>
      <h3>What the phone is doing</h3>
      <output>{activities === '' ? 'Idle' : activities}</output>
    </aside>,
    document.body
  );
}
