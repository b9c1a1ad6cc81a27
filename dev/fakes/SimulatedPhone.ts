import type { ComponentKey } from '@probewise/core';

import type { PermissionKind, PermissionStatus } from '@/services/permissions/permissionService';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { listComponents, type DeviceSpec } from '../devices';
import { createRandom } from '../random';

/** The physical state that all fakes of one device share. Tests change it directly. */
export class SimulatedPhone {
  readonly components: Set<ComponentKey>;
  readonly brokenComponents: Set<ComponentKey>;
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

  listActivities(): string[] {
    return [...new Set([...this.activities].map(({ caption }) => caption))];
  }
}
