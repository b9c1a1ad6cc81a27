import { isUnconfirmed } from '@probewise/core';

import { selectRecord } from '@/store/selectors/sessionSelectors';
import { createSession, runSession } from '@/store/thunks/checkup';

import { MemoryStorage } from '../../dev/fakes/system/MemoryStorage';
import { launchRuntime } from '../../dev/simulateCheckup';
import { createSimulator } from '../../dev/simulator';
import { attachSimulatedUser } from '../../dev/user/simulatedUser';

/** Takes one session through exits, retests and restarts without screens, as the screens would. */
export class SessionDriver {
  storage = new MemoryStorage();
  controller = new AbortController();
  /** The last pass or failure that the runner showed for each test. */
  shownOutcomes = {};
  unreleasedHardware = [];

  constructor(deviceId, brokenComponents, role = 'truthful') {
    Object.assign(this, { deviceId, brokenComponents, role });
  }

  /** The previous process keeps the old storage, so nothing that it writes later survives. */
  async launchApp() {
    this.storage = new MemoryStorage(new Map(this.storage.values));
    this.unsubscribe?.();
    this.controller.abort();

    this.simulator = createSimulator(this.deviceId, this.storage);
    for (const component of this.brokenComponents)
      this.simulator.phone.brokenComponents.add(component);
    const { store, runnerChannel } = await launchRuntime(this.simulator.services);
    Object.assign(this, { store, runnerChannel, initialVolumes: this.readVolumes() });
    attachSimulatedUser(this.simulator, runnerChannel, this.role);
    this.unsubscribe = runnerChannel.subscribeToChanges(() => {
      for (const result of Object.values(runnerChannel.getState()?.results ?? {})) {
        const { testKey, outcome } = result;
        const isPassDisputed = isUnconfirmed(result) && this.shownOutcomes[testKey] === 'pass';
        if (outcome === 'pass' || outcome === 'fail' || isPassDisputed)
          this.shownOutcomes[testKey] = outcome;
      }
    });
  }

  async startSession(testKeys) {
    await this.launchApp();
    this.sessionId = await this.store.dispatch(createSession(testKeys));
    this.startRunner();
  }

  startRunner(retestKey) {
    this.controller.abort();
    this.controller = new AbortController();
    this.run = this.store.dispatch(
      runSession(
        { sessionId: this.sessionId, retestKeys: retestKey && [retestKey] },
        this.controller.signal
      )
    );
  }

  startRetest(index) {
    const results = this.getRecord().results.filter(({ outcome }) => outcome !== 'unsupported');
    this.startRunner(results[index % results.length]?.testKey);
  }

  async sendCommands(...commands) {
    for (const command of commands) {
      this.runnerChannel.sendCommand(command);
      await new Promise(resolve => setTimeout(resolve, 100));
    }
  }

  async exitRunner() {
    this.controller.abort();
    await this.run;
    // A camera that was still opening closes as soon as it is open.
    await new Promise(resolve => setTimeout(resolve, 1000));
    this.unreleasedHardware.push(...this.simulator.phone.listActivities());
    if (this.simulator.system.state.isKeptAwake) this.unreleasedHardware.push('Screen kept awake');
    if (this.readVolumes() !== this.initialVolumes) this.unreleasedHardware.push('Volume changed');
  }

  readVolumes() {
    const { volume, hardware } = this.simulator.audio;
    return [volume.state.volume, hardware.callVolume].join();
  }

  getRecord() {
    return selectRecord(this.store.getState(), this.sessionId);
  }

  /** Lets the user finish, and reports the session as a fresh launch finds it. */
  async finishSession() {
    this.simulator.phone.setForeground(true);
    this.startRunner();
    await this.run;
    await this.exitRunner();
    await this.launchApp();

    const { session, results } = this.getRecord();
    const lostResults = results.filter(
      ({ testKey, outcome }) => (this.shownOutcomes[testKey] ?? outcome) !== outcome
    );
    return {
      status: session.status,
      lostTestKeys: lostResults.map(({ testKey }) => testKey),
      unreleasedHardware: this.unreleasedHardware,
      crashRecords: [...this.storage.values].filter(([key]) => key.startsWith('crash:')),
    };
  }
}
