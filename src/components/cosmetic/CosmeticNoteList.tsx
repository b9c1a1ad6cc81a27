import type { CosmeticNote } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

import { getConditionStyle } from './conditionStyles';

interface CosmeticNoteListProps {
  notes: readonly CosmeticNote[];
  onEdit: () => void;
}

export function CosmeticNoteList({ notes, onEdit }: CosmeticNoteListProps) {
  const { t } = useTranslation('result');
  const { t: tApp } = useTranslation();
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
        <Button
          variant="link"
          icon="create-outline"
          label={tApp(notes.length === 0 ? 'cosmetic.add' : 'cosmetic.edit')}
          onPress={onEdit}
        />
      </ListCard>
    </Section>
  );
}
