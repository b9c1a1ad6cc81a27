import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { AppTranslator } from '@/i18n';

export function formatSessionDate(t: AppTranslator, timestamp: string): string {
  const time = format(timestamp, 'HH:mm');
  if (isToday(timestamp)) return t('results.today', { time });
  if (isYesterday(timestamp)) return t('results.yesterday', { time });
  return format(timestamp, 'd MMM yyyy, HH:mm');
}
