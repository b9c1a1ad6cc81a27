import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';

import { Banner } from './Banner';

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const isWriteFailing = useAppSelector(state => state.status.isWriteFailing);
  const hasRefusedWrite = useAppSelector(state => state.status.hasRefusedWrite);
  if (isWriteFailing) return <Banner message={t('common.writeFailing')} />;
  return hasRefusedWrite ? <Banner message={t('common.writeRefused')} /> : null;
}
