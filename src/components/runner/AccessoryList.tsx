import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Accessory, AccessoryInput, AccessoryRow } from '@/diagnostics/runner/accessories';

import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const ACCESSORY_ICONS: Record<Accessory, IconName> = {
  cable: 'flash-outline',
  pad: 'disc-outline',
  sim: 'cellular-outline',
  wifi: 'wifi',
  headphones: 'headset-outline',
};

interface AccessoryListProps {
  rows: readonly AccessoryRow[];
  onChange: (input: AccessoryInput) => void;
}

function getSubtitleKey({ accessory, answer, isDetected }: AccessoryRow) {
  if (answer === 'partAbsent') return 'preparation.partAbsent';
  if (accessory === 'sim' || accessory === 'wifi') {
    if (isDetected === false)
      return `preparation.accessories.${accessory}.notFound.${answer}` as const;
    if (isDetected === true && answer === 'atHand')
      return `preparation.accessories.${accessory}.found` as const;
  }
  return answer === 'missing'
    ? (`preparation.accessories.${accessory}.missing` as const)
    : undefined;
}

export function AccessoryList({ rows, onChange }: AccessoryListProps) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {rows.map(row => {
        const { accessory, answer } = row;
        const isAtHand = answer === 'atHand';
        const subtitleKey = getSubtitleKey(row);
        return (
          <View key={accessory}>
            <ListRow
              title={t(`preparation.accessories.${accessory}.name`)}
              subtitle={subtitleKey && t(subtitleKey)}
              leading={
                <IconTile
                  name={ACCESSORY_ICONS[accessory]}
                  color={isAtHand ? 'accent' : 'warning'}
                />
              }
              isChecked={isAtHand}
              onPress={() => onChange({ accessory, answer: isAtHand ? 'missing' : 'atHand' })}
            />
            {answer === 'missing' && row.canPartBeAbsent && (
              <Button
                variant="link"
                label={t(
                  accessory === 'pad' ? 'connectivity.charging.noCoil' : 'audio.headphones.noPort'
                )}
                onPress={() => onChange({ accessory, answer: 'partAbsent' })}
              />
            )}
          </View>
        );
      })}
    </ListCard>
  );
}
