import { computeGrade, countAnswered, countApplicable, isUnconfirmed } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ProgressRing } from '../common/ProgressRing';

/** The grade so far, and a way to end the checkup without the tests that need an accessory. */
export function InterimGradeCard({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const { sendCommand } = useRuntime().runnerChannel;
  const results = useAppSelector(state => selectRecord(state, sessionId))?.results ?? [];
  const { grade, counts } = computeGrade(results);
  const coverage = { answered: countAnswered(counts), applicable: countApplicable(counts) };
  const problemCount = counts.fail + results.filter(isUnconfirmed).length;
  return (
    <ListCard>
      <ListRow
        canStack={false}
        title={grade === null ? t('runner.interim.noGrade') : t('runner.interim.grade', { grade })}
        subtitle={
          problemCount === 0
            ? t('runner.interim.coverage', coverage)
            : t('runner.interim.problems', { count: problemCount })
        }
        leading={
          <ProgressRing
            size={44}
            fraction={coverage.answered / coverage.applicable}
            color={problemCount === 0 && grade !== null ? 'accent' : 'warning'}
          >
            <AppText variant="figure" allowFontScaling={false} aria-hidden>
              {grade}
            </AppText>
          </ProgressRing>
        }
        accessory={
          <Button
            variant="pill"
            label={t('runner.interim.finish')}
            onPress={() => sendCommand('finish')}
          />
        }
      />
    </ListCard>
  );
}
