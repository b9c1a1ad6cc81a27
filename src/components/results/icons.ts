import type {
  CategoryGroup,
  FindingKind,
  Headline,
  HeadlineTone,
  ResultKind,
  ResultStatus,
  SessionSummary,
} from '@probewise/core';

import type { ColorName } from '@/theme';

import type { IconName } from '../common/Icon';

interface ColoredIcon {
  name: IconName;
  color: ColorName;
}

export const CATEGORY_ICONS: Record<CategoryGroup['category'], IconName> = {
  screen: 'phone-portrait-outline',
  audio: 'volume-high-outline',
  hardware: 'hardware-chip-outline',
  sensors: 'compass-outline',
  connectivity: 'wifi-outline',
  other: 'ellipsis-horizontal',
};

export const OUTCOME_ICONS: Record<ResultStatus, ColoredIcon> = {
  pending: { name: 'ellipse-outline', color: 'textSecondary' },
  pass: { name: 'checkmark-circle', color: 'accent' },
  fail: { name: 'close-circle', color: 'danger' },
  unconfirmed: { name: 'alert-circle', color: 'warning' },
  skipped: { name: 'play-skip-forward-circle', color: 'warning' },
  unsupported: { name: 'remove-circle-outline', color: 'textSecondary' },
};

export const KIND_ICONS: Record<ResultKind, ColoredIcon> = {
  measured: { name: 'pulse', color: 'accent' },
  status: { name: 'information-circle-outline', color: 'status' },
  judged: { name: 'person-outline', color: 'judged' },
};

export const FINDING_COLORS: Record<FindingKind, ColorName> = {
  failed: 'danger',
  unconfirmed: 'warning',
  untested: 'warning',
};

export const TONE_COLORS: Record<HeadlineTone, ColorName> = {
  good: 'accent',
  warning: 'warning',
  bad: 'danger',
  neutral: 'textSecondary',
};

/** The text of a failure is coral, also beside a gold ring. */
export function getHeadlineColor({ finding }: SessionSummary, { tone }: Headline): ColorName {
  return finding === undefined ? TONE_COLORS[tone] : FINDING_COLORS[finding.kind];
}
