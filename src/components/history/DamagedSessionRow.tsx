import { formatSessionId } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface DamagedSessionRowProps {
  sessionId: string;
  onDelete: (sessionId: string) => void;
}

/** A stored session that is invalid, and so can only be deleted. */
export function DamagedSessionRow({ sessionId, onDelete }: DamagedSessionRowProps) {
  const { t } = useTranslation();
  const id = formatSessionId(sessionId);
  return (
    <ListCard>
      <ListRow
        title={t('history.damaged')}
        subtitle={t('history.damagedHint', { id })}
        leading={<IconTile name="warning" color="warning" />}
        accessory={
          <Button
            variant="pill"
            label={t('history.delete')}
            accessibilityLabel={t('history.deleteLabel', { id })}
            onPress={() => onDelete(sessionId)}
          />
        }
      />
    </ListCard>
  );
}
