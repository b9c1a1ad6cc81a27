import { listUncheckedGroups, type SessionRecord } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface UncheckedSectionProps {
  record: SessionRecord;
}

export function UncheckedSection({ record }: UncheckedSectionProps) {
  const { t } = useTranslation('result');
  return (
    <Section title={t('notChecked.title')}>
      <ListCard>
        {listUncheckedGroups(t, record).map(({ title, items, isCritical }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={items}
            leading={
              isCritical ? (
                <IconTile name="warning" color="warning" />
              ) : (
                <IconTile name="eye-off-outline" color="textSecondary" />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
