import type { CosmeticArea } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Stage } from '@/components/common/Stage';
import { AreaTabs } from '@/components/cosmetic/AreaTabs';
import { ConditionDrawing } from '@/components/cosmetic/ConditionDrawing';
import { createDrafts, findInvalidArea, listNoteContents } from '@/components/cosmetic/noteDrafts';
import { NoteEditor } from '@/components/cosmetic/NoteEditor';
import { useAction } from '@/hooks/useAction';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { saveCosmeticNotes } from '@/store/thunks/cosmeticNotes';

import type { ScreenProps } from '../routes';

export function CosmeticNotesScreen({ route, navigation }: ScreenProps<'CosmeticNotes'>) {
  const { t } = useTranslation();
  const { t: tResult } = useTranslation('result');
  const dispatch = useAppDispatch();
  const { sessionId } = route.params;
  const savedNotes = useAppSelector(state => selectRecord(state, sessionId)?.cosmeticNotes);
  const savedDrafts = createDrafts(savedNotes ?? []);
  const [drafts, setDrafts] = useState(savedDrafts);
  const [area, setArea] = useState<CosmeticArea>('screen');
  const [isTyping, setIsTyping] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const hasChanges = JSON.stringify(drafts) !== JSON.stringify(savedDrafts);
  const exitConfirmation = useExitConfirmation(hasChanges && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saving = useAction(async () => {
    const invalidArea = findInvalidArea(drafts);
    if (invalidArea !== undefined) {
      setArea(invalidArea);
      Toast.show({
        type: 'error',
        text1: t('cosmetic.notSaved', { area: tResult(`cosmetic.areas.${invalidArea}`) }),
      });
      return;
    }
    if (hasChanges) {
      const isStored = await dispatch(saveCosmeticNotes(sessionId, listNoteContents(drafts)));
      if (isStored) Toast.show({ text1: t('cosmetic.saved') });
    }
    setIsSaved(true);
  });

  return (
    <Screen
      header={<ScreenHeader title={tResult('cosmetic.title')} />}
      footer={
        <Button label={t('cosmetic.save')} isBusy={saving.isRunning} onPress={saving.startAction} />
      }
      isEndPinned={isTyping}
    >
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('cosmetic.introduction')}
      </AppText>
      <Stage label={t('cosmetic.drawing')} minHeight={130}>
        {size => <ConditionDrawing drafts={drafts} selectedArea={area} {...size} />}
      </Stage>
      <AreaTabs drafts={drafts} selectedArea={area} onSelect={setArea} />
      <NoteEditor
        area={area}
        draft={drafts[area]}
        onChange={draft => setDrafts({ ...drafts, [area]: draft })}
        onFocusChange={setIsTyping}
      />
      {exitConfirmation !== null && (
        <ConfirmDialog
          title={t('cosmetic.discardTitle')}
          message={t('cosmetic.discardMessage')}
          confirmLabel={t('cosmetic.discard')}
          cancelLabel={t('cosmetic.keepEditing')}
          {...exitConfirmation}
        />
      )}
    </Screen>
  );
}
