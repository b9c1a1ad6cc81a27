import type { CosmeticNote } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

import { getConditionStyle } from './conditionStyles';

interface CosmeticNoteListProps {
  notes: readonly CosmeticNote[];
}

export function CosmeticNoteList({ notes }: CosmeticNoteListProps) {
  const { t } = useTranslation('result');
  if (notes.length === 0) return null;
  return (
    <Section title={t('cosmetic.title')}>
      <ListCard>
        {notes.map(({ id, area, condition, text }) => {
          const { icon, color } = getConditionStyle(condition);
          return (
            <ListRow
              key={id}
              title={`${t(`cosmetic.areas.${area}`)} · ${t(`cosmetic.damage.${condition}`)}`}
              subtitle={text === '' ? undefined : text}
              leading={<IconTile name={icon} color={color} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
