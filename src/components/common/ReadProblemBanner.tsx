import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { readProblemChanged } from '@/store/slices/statusSlice';

import { Banner } from './Banner';

export function ReadProblemBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readProblem = useAppSelector(state => state.status.readProblem);
  if (readProblem === null) return null;
  return (
    <Banner
      message={t(`common.readProblems.${readProblem}`)}
      onDismiss={() => dispatch(readProblemChanged(null))}
    />
  );
}
