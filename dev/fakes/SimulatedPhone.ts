import type { ComponentKey } from '@probewise/core';

import type { Accessory } from '@/diagnostics/runner/accessories';
import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
} from '@/services/permissions/permissionService';
import { createEmitter, type Subscribe, type Unsubscribe } from '@/utils/emitter';

import { listComponents, type DeviceSpec } from '../devices';
import { createRandom } from '../random';

/** The physical state that all fakes of one device share. Tests change it directly. */
export class SimulatedPhone {
  readonly components: Set<ComponentKey>;
  readonly brokenComponents: Set<ComponentKey>;
  /** The declared components that a person can see were never fitted. */
  readonly unfittedComponents = new Set<ComponentKey>();
  readonly missingAccessories = new Set<Accessory>();
  /** Android's "Sensors off" tile: every sensor is listed and silent. */
  areSensorsDisabled = false;
  /** When the vibration motor last ran, which the accelerometer senses. */
  motorPulse = { startTimeMs: 0, endTimeMs: 0 };
  /** iOS asks once before an app's first use of Face ID. */
  isFaceIdDialogDue = false;
  /** A permission without an entry is granted. */
  readonly permissions: Partial<Record<PermissionKind, PermissionStatus>> = {};
  /** The permissions that the user refuses in the system dialog. */
  readonly refusedPermissions = new Set<PermissionKind>();
  readonly random = createRandom(1);
  isForeground = true;
  readonly foregroundChanges = createEmitter<boolean>();
  readonly volumeKeyPresses = createEmitter<'up' | 'down'>();
  private readonly activities = new Set<{ caption: string }>();
  private readonly activityChanges = createEmitter();
  readonly subscribeToActivities = this.activityChanges.subscribe;

  constructor(readonly spec: DeviceSpec) {
    this.components = new Set(listComponents(spec));
    this.brokenComponents = new Set(spec.brokenComponents);
  }

  /** As on a fresh install, every permission that the platform has is still to be asked for. */
  resetPermissions(): void {
    const absentKind = this.spec.info.platform === 'ios' ? 'nearbyDevices' : 'motion';
    for (const kind of PERMISSION_KINDS) {
      if (kind !== absentKind) this.permissions[kind] = 'undetermined';
    }
    this.isFaceIdDialogDue = true;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }

  isWorking(component: ComponentKey): boolean {
    return this.components.has(component) && !this.brokenComponents.has(component);
  }

  /**
   * Marks hardware as in use until the returned function is called. The preview shows `caption`,
   * and tests check that no activity outlasts a run.
   */
  startActivity(caption: string): Unsubscribe {
    const activity = { caption };
    this.activities.add(activity);
    this.activityChanges.emit();
    return () => {
      this.activities.delete(activity);
      this.activityChanges.emit();
    };
  }

  /** Each subscription is an activity. */
  trackSubscriptions<Value>(caption: string, subscribe: Subscribe<Value>): Subscribe<Value> {
    return listener => {
      const cleanups = [this.startActivity(caption), subscribe(listener)];
      return () => cleanups.forEach(cleanup => cleanup());
    };
  }

  /** A service call that switches an activity on and off. */
  createActivitySwitch(caption: string): (isEnabled: boolean) => Promise<void> {
    let stopActivity: Unsubscribe | undefined;
    return isEnabled => {
      stopActivity?.();
      if (isEnabled) stopActivity = this.startActivity(caption);
      return Promise.resolve();
    };
  }

  listActivities(): string[] {
    return [...new Set([...this.activities].map(({ caption }) => caption))];
  }
}
