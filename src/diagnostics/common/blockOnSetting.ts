import type { Reason } from '@probewise/core';

import type { SettingsPage } from '@/services/hardware/hardwareServices';
import type { Services } from '@/services/services';
import { pollUntil } from '@/utils/polling';

import type { BlockedVerdict } from '../runner/verdict';

import { askAboutFault } from './askAboutFault';

interface SettingOptions {
  reason: Reason;
  page: SettingsPage;
  /** Polled while the test is blocked. Without it, only the user starts another attempt. */
  isResolved?: () => Promise<boolean>;
}

export function blockOnSetting(
  services: Services,
  { reason, page, isResolved }: SettingOptions
): BlockedVerdict {
  return {
    status: 'blocked',
    reason,
    openSettings: () => services.openSystemSettings(page),
    waitForChange: isResolved && (signal => pollUntil(isResolved, signal)),
  };
}

/** For a part whose fault looks like a setting, such as Wi-Fi that will not switch on. */
export function blockOnSettingOrFault(services: Services, options: SettingOptions): BlockedVerdict {
  return {
    ...blockOnSetting(services, options),
    ...askAboutFault(options.reason, 'cannot_enable'),
  };
}
