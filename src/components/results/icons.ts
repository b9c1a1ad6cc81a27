import type { Category, Outcome } from '@probewise/core';

import type { ColorName } from '@/theme';

import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  screen: 'phone-portrait-outline',
  audio: 'volume-high-outline',
  hardware: 'hardware-chip-outline',
  sensors: 'compass-outline',
  connectivity: 'wifi-outline',
};

export const OUTCOME_ICONS: Record<Outcome, { name: IconName; color: ColorName }> = {
  pending: { name: 'ellipse-outline', color: 'textSecondary' },
  pass: { name: 'checkmark-circle', color: 'accent' },
  fail: { name: 'close-circle', color: 'danger' },
  skipped: { name: 'play-skip-forward-circle', color: 'warning' },
  unsupported: { name: 'remove-circle-outline', color: 'textSecondary' },
};
