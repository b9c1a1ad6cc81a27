import type { Reason } from '@probewise/core';

import type { SettingsPage } from '@/services/hardware/hardwareServices';
import type { Services } from '@/services/services';

import type { SuspectPrompt } from '../runner/verdict';

/** For a part whose fault looks like a setting, such as Wi-Fi that will not switch on. */
export function createSettingPrompt(
  services: Services,
  reason: Reason,
  page: SettingsPage
): SuspectPrompt {
  const openSettings = () => services.openSystemSettings(page);
  return { status: 'suspect', reason, faultReason: 'cannot_enable', openSettings };
}
