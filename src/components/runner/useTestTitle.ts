import { listTestNames, type TestKey } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { STEPS_BY_TEST } from '@/diagnostics/checkupPlan';

/** The name of one test, or the title of the step that covers several. */
export function useTestTitle(testKeys: readonly TestKey[]): string {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const names = listTestNames(tResult, testKeys, useServices().device.info);
  const [, secondKey] = testKeys;
  return secondKey === undefined
    ? names
    : t(`runner.stepTitles.${STEPS_BY_TEST[secondKey].id}`, { defaultValue: names });
}
