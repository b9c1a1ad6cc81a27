import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { selectRecentSummaries } from '@/store/selectors/sessionSelectors';

import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SessionOverview } from '../results/SessionOverview';

interface RecentCheckupsProps {
  onSelect: (screenName: 'Results' | 'Runner', sessionId: string) => void;
}

export function RecentCheckups({ onSelect }: RecentCheckupsProps) {
  const { t } = useTranslation();
  const summaries = useAppSelector(selectRecentSummaries);
  return (
    <ListCard>
      {summaries.length === 0 && (
        <ListRow
          title={t('home.noCheckups')}
          subtitle={t('home.noCheckupsHint')}
          leading={<IconTile name="ribbon-outline" />}
        />
      )}
      {summaries.map(summary => (
        <Fragment key={summary.id}>
          <SessionOverview
            summary={summary}
            fullCheckupTitle={t('home.lastFullCheckup')}
            onPress={() => onSelect('Results', summary.id)}
          />
          {summary.status !== 'complete' && (
            <Button
              variant="link"
              icon="play"
              label={t('results.resume')}
              onPress={() => onSelect('Runner', summary.id)}
            />
          )}
        </Fragment>
      ))}
    </ListCard>
  );
}
