import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import type { InstructionId } from '@/i18n/en/instructions';

/** A text with the suffix `_ios` or `_android` replaces the plain one on that platform. */
export function useInstruction(instruction: InstructionId) {
  const { t } = useTranslation();
  const options: object = { context: useServices().device.info.platform };
  return {
    title: t(`instructions.${instruction}.title`, { ...options }),
    detail: t(`instructions.${instruction}.detail`, { ...options }),
  };
}
