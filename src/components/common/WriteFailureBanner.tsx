import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';

import { Banner } from './Banner';

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const isWriteFailing = useAppSelector(state => state.status.isWriteFailing);
  return isWriteFailing ? <Banner message={t('common.writeFailing')} /> : null;
}
