import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { readProblemChanged } from '@/store/slices/statusSlice';

import { Banner } from './Banner';
import { Button } from './Button';

export function ReadProblemBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readProblem = useAppSelector(state => state.status.readProblem);
  const restarting = useAction(useServices().restartApp);
  if (readProblem === null) return null;
  return (
    <Banner
      message={t(`common.readProblems.${readProblem}`)}
      onDismiss={() => dispatch(readProblemChanged(null))}
    >
      {readProblem === 'failed' && (
        <Button variant="pill" label={t('common.tryAgain')} onPress={restarting.startAction} />
      )}
    </Banner>
  );
}
