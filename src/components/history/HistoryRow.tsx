import { formatSessionId, type SessionSummary } from '@probewise/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { SessionOverview } from '../results/SessionOverview';
import { TransferBadge } from '../shop/TransferBadge';

const ACTION_WIDTH = 104;

interface DeleteActionProps {
  label: string;
  translation: SharedValue<number>;
  onPress: () => void;
}

/** Slides in with the row, which is translucent and would show it from below. */
function DeleteAction({ label, translation, onPress }: DeleteActionProps) {
  const { t } = useTranslation();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + ACTION_WIDTH }],
  }));
  return (
    <Animated.View style={[styles.action, slideStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.deleteButton, pressed && styles.pressed]}
      >
        <Icon name="trash-outline" size={22} color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          {t('history.delete')}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

interface HistoryRowProps {
  summary: SessionSummary;
  onSelect: (screenName: 'Results' | 'Runner', sessionId: string) => void;
  onDelete: (sessionId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  summary,
  onSelect,
  onDelete,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  const showResults = () => onSelect('Results', summary.id);
  const requestDeletion = () => onDelete(summary.id);
  const deleteLabel = t('history.deleteLabel', { id: formatSessionId(summary.id) });
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, translation, swipeable) => (
        <DeleteAction
          label={deleteLabel}
          translation={translation}
          onPress={() => {
            swipeable.close();
            requestDeletion();
          }}
        />
      )}
    >
      <ListCard>
        <SessionOverview
          summary={summary}
          hasId
          disabled={isSwiped}
          accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? requestDeletion() : showResults()
          }
          onPress={showResults}
          onLongPress={requestDeletion}
        >
          <TransferBadge sessionId={summary.id} />
        </SessionOverview>
        {summary.status !== 'complete' && (
          <Button
            variant="link"
            icon="play"
            label={t('results.resume')}
            isDisabled={isSwiped}
            onPress={() => onSelect('Runner', summary.id)}
          />
        )}
      </ListCard>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.7 },
});
