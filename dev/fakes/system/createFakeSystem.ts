import { createLocalCrashReporter } from '@/services/crash/crashReporter';
import {
  PERMISSION_KINDS,
  type Permission,
  type PermissionKind,
  type PermissionService,
} from '@/services/permissions/permissionService';
import type { KeyValueStorage } from '@/services/system/systemServices';

import packageJson from '../../../package.json';
import { USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

function createFakePermission(phone: SimulatedPhone, kind: PermissionKind): Permission {
  const getStatus = () => Promise.resolve(phone.permissions[kind] ?? 'granted');
  return {
    getStatus,
    requestAccess: async () => {
      if (phone.permissions[kind] === 'undetermined') {
        await new Promise(resolve => setTimeout(resolve, USER_DURATIONS_MS.systemDialog));
        phone.permissions[kind] = phone.refusedPermissions.has(kind) ? 'denied' : 'granted';
      }
      return (await getStatus()) === 'granted';
    },
  };
}

/** Hermes has no `crypto.randomUUID`, and the dev entry also runs on phones. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16)
  );
}

export function createFakeSystem(phone: SimulatedPhone, keyValueStorage: KeyValueStorage) {
  const state = { isKeptAwake: false, settingsOpenCount: 0, restartCount: 0 };

  const services = {
    appVersion: packageJson.version,
    keyValueStorage,
    createUuid,
    crashReporter: createLocalCrashReporter(keyValueStorage),
    lifecycle: {
      isForeground: () => phone.isForeground,
      subscribeToForeground: phone.foregroundChanges.subscribe,
    },
    device: {
      info: phone.spec.info,
      listFeatures: () =>
        Promise.resolve(phone.spec.features.map(name => `android.hardware.${name}`)),
    },
    permissions: Object.fromEntries(
      PERMISSION_KINDS.map(kind => [kind, createFakePermission(phone, kind)])
    ) as PermissionService,
    setKeepAwake: (isEnabled: boolean) => {
      state.isKeptAwake = isEnabled;
      return Promise.resolve();
    },
    openSettings: () => {
      state.settingsOpenCount += 1;
      return Promise.resolve();
    },
    restartApp: () => {
      state.restartCount += 1;
      return Promise.resolve();
    },
    playSelectionHaptic: () => Promise.resolve(),
  };

  return { services, state };
}
