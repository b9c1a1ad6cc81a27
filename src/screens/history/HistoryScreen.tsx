import { TEST_KEYS } from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/common/Button';
import { MessageView } from '@/components/common/MessageView';
import { ReadProblemBanner } from '@/components/common/ReadProblemBanner';
import { Screen, screenStyles } from '@/components/common/Screen';
import { TabHeading } from '@/components/common/TabHeading';
import { DamagedSessionRow } from '@/components/history/DamagedSessionRow';
import { DeleteSessionDialog } from '@/components/history/DeleteSessionDialog';
import { HistoryRow } from '@/components/history/HistoryRow';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSummaries } from '@/store/selectors/sessionSelectors';
import { deleteSession } from '@/store/thunks/deletion';
import { spacing } from '@/theme';

import { useCheckupStart, useSessionLoading } from '../useSessionNavigation';

export function HistoryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectSummaries);
  const damagedIds = useAppSelector(state => state.status.damagedSessionIds);
  const [deletionCandidateId, setDeletionCandidateId] = useState<string | null>(null);
  const checkupStart = useCheckupStart();
  const sessionLoading = useSessionLoading();
  const deletion = useAction(async (sessionId: string) => {
    setDeletionCandidateId(null);
    await dispatch(deleteSession(sessionId));
    Toast.show({ text1: t('history.deleted') });
  });

  return (
    <Screen isTab isScrollable={false}>
      <FlatList
        data={summaries}
        windowSize={7}
        maxToRenderPerBatch={3}
        contentContainerStyle={[screenStyles.column, screenStyles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeading
              title={t('history.title')}
              subtitle={t(summaries.length === 0 ? 'history.subtitle' : 'history.swipeHint')}
              count={summaries.length}
            />
            <ReadProblemBanner />
            {damagedIds.map(id => (
              <DamagedSessionRow key={id} sessionId={id} onDelete={setDeletionCandidateId} />
            ))}
          </View>
        }
        ListEmptyComponent={
          <MessageView
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button
              icon="play"
              label={t('history.emptyAction')}
              isBusy={checkupStart.isRunning}
              onPress={() => checkupStart.startAction(TEST_KEYS)}
            />
          </MessageView>
        }
        renderItem={({ item: summary }) => (
          <HistoryRow
            summary={summary}
            onSelect={sessionLoading.startAction}
            onDelete={setDeletionCandidateId}
          />
        )}
      />
      {deletionCandidateId !== null && (
        <DeleteSessionDialog
          sessionId={deletionCandidateId}
          summary={summaries.find(({ id }) => id === deletionCandidateId)}
          onConfirm={() => deletion.startAction(deletionCandidateId)}
          onCancel={() => setDeletionCandidateId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.ms },
});
