import type { CosmeticCondition } from '@probewise/core';

import type { ColorName } from '@/theme';

import type { IconName } from '../common/Icon';

interface ConditionStyle {
  icon: IconName;
  color: ColorName;
  /** How many scratches the drawing shows, so that it does not rely on colour. */
  scratchCount: number;
}

const CONDITION_STYLES: Record<CosmeticCondition | 'unset', ConditionStyle> = {
  unset: { icon: 'ellipse-outline', color: 'textSecondary', scratchCount: 0 },
  none: { icon: 'checkmark-circle', color: 'accent', scratchCount: 0 },
  light: { icon: 'remove-circle', color: 'warning', scratchCount: 1 },
  moderate: { icon: 'alert-circle', color: 'warning', scratchCount: 2 },
  heavy: { icon: 'warning', color: 'danger', scratchCount: 3 },
};

export function getConditionStyle(condition: CosmeticCondition | null): ConditionStyle {
  return CONDITION_STYLES[condition ?? 'unset'];
}
