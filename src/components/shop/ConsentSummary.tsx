import type { SessionRecord } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface ConsentSummaryProps {
  record: SessionRecord;
  isSent: boolean;
}

export function ConsentSummary({
  record: { cosmeticNotes, deviceProfile },
  isSent,
}: ConsentSummaryProps) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const { model, osVersion } = deviceProfile;
  return (
    <Section title={t(isSent ? 'shop.consent.sentTitle' : 'shop.consent.title')}>
      <ListCard>
        <ListRow
          title={t('shop.consent.results')}
          subtitle={t('shop.consent.resultsDetail')}
          leading={<IconTile name="ribbon-outline" />}
        />
        <ListRow
          title={tResult('cosmetic.title')}
          subtitle={t('shop.consent.notes', { count: cosmeticNotes.length })}
          leading={<IconTile name="create-outline" />}
        />
        <ListRow
          title={t('shop.consent.device')}
          subtitle={t('shop.consent.deviceDetail', { model, osVersion })}
          leading={<IconTile name="phone-portrait-outline" />}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('shop.consent.never')}
      </AppText>
    </Section>
  );
}
