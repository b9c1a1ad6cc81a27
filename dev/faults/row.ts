import type { TestKey } from '@probewise/core';

import type { DeviceInfo } from '@/services/device/deviceService';

import type { Simulator } from '../simulator';

/** A change to the raw readings of a simulated device. */
export interface Row {
  label: string;
  /** The tests whose readings change. The row applies to a device that has any of them. */
  testKeys: readonly TestKey[];
  /** Set where only one platform can give these readings. */
  platform?: DeviceInfo['platform'];
  setEnabled: (simulator: Simulator, isEnabled: boolean) => void;
}

/** A truthful user must end with a failure of one of its tests. */
export interface Fault extends Row {
  /**
   * What an affirming user must end with. By default, a failure or an unconfirmed result. `skip` is
   * enough where the readings equal those of a setting or a missing accessory, and `any` where only
   * a person can be sure.
   */
  acceptedAffirmingOutcomes?: Partial<Record<DeviceInfo['platform'], 'skip' | 'any'>>;
}

/** A state of the surroundings or the system, which must not fail a healthy device. */
export type Condition = Row;

export function setMembership<Member>(set: Set<Member>, member: Member, isMember: boolean): void {
  if (isMember) set.add(member);
  else set.delete(member);
}
