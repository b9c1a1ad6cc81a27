import type { AppTranslator } from '@/i18n';

export function formatDistance(t: AppTranslator, distanceMm: number): string {
  const centimeters = Math.round(distanceMm / 10);
  return centimeters < 100
    ? t('depth.values.centimeters', { value: centimeters })
    : t('depth.values.meters', { value: (distanceMm / 1000).toFixed(1) });
}
