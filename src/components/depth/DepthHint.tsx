import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepthReason } from '@/diagnostics/depth/assessment';
import type { DepthCameraSide } from '@/services/depth/depthServices';

import type { IconName } from '../common/Icon';
import { Hint } from '../runner/Hint';

/** A reason must last this long to change the hint, so that it can be read and spoken. */
const HINT_DEBOUNCE_MS = 300;

const REASON_ICONS: Record<DepthReason, IconName> = {
  no_frames: 'hourglass-outline',
  too_few_frames: 'scan-outline',
  no_signal: 'sparkles-outline',
  frozen: 'pause-circle-outline',
  intermittent: 'hand-left-outline',
  dead_zone: 'swap-horizontal',
  excess_noise: 'sunny-outline',
  static_depth: 'move',
  flat_face: 'person-outline',
  wrong_scale: 'person-outline',
  no_face: 'person-circle-outline',
  too_close: 'contract-outline',
  too_far: 'expand-outline',
};

interface DepthHintProps {
  side: DepthCameraSide;
  /** Null while every check is met. */
  reason: DepthReason | null;
}

export function DepthHint({ side, reason }: DepthHintProps) {
  const { t } = useTranslation();
  const [shownReason, setShownReason] = useState(reason);
  useEffect(() => {
    const timer = setTimeout(() => setShownReason(reason), HINT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [reason]);

  return shownReason === null ? (
    <Hint icon="thumbs-up-outline" color="accent" text={t(`depth.${side}.onTrack`)} />
  ) : (
    <Hint icon={REASON_ICONS[shownReason]} text={t(`depth.${side}.hints.${shownReason}`)} />
  );
}
