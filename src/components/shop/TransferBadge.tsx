import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { selectVisibleTransfers } from '@/store/selectors/transferSelectors';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

import { getTransferState, getTransferTitle, STATE_ICONS } from './describeTransfer';

interface TransferBadgeProps {
  sessionId: string;
}

/** One line for each of a checkup's visible transfers, or nothing when it was never sent. */
export function TransferBadge({ sessionId }: TransferBadgeProps) {
  const { t } = useTranslation();
  const transfers = useAppSelector(state => selectVisibleTransfers(state, sessionId));
  return transfers.map(transfer => {
    const { icon, color } = STATE_ICONS[getTransferState(transfer)];
    return (
      <View key={transfer.id} style={styles.badge}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="caption" color={color}>
          {getTransferTitle(t, transfer)}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
