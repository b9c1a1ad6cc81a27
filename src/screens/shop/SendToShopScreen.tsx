import {
  cleanPairingCode,
  findPairingCodeProblem,
  type PairingCodeProblem,
  type SessionRecord,
} from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionPanel } from '@/components/common/ActionPanel';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { CodeInput } from '@/components/shop/CodeInput';
import { ConsentSummary } from '@/components/shop/ConsentSummary';
import { TransferPanel } from '@/components/shop/TransferPanel';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/selectors/sessionSelectors';
import { selectSessionTransfers } from '@/store/selectors/transferSelectors';
import { queueTransfer } from '@/store/thunks/transferQueue';

import type { ScreenProps } from '../routes';

export function SendToShopScreen({ route, navigation }: ScreenProps<'SendToShop'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sessionId } = route.params;
  const hasServer = useServices().shopGateway !== null;
  const record = useAppSelector(state => selectRecord(state, sessionId));
  const transfers = useAppSelector(state => selectSessionTransfers(state, sessionId));
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string | null>(null);
  const [problem, setProblem] = useState<PairingCodeProblem | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [fieldOffset, setFieldOffset] = useState(0);

  const handleCodeChange = (text: string) => {
    const newCode = cleanPairingCode(text);
    const newProblem = findPairingCodeProblem(newCode);
    if (newProblem !== 'too_long') setCode(newCode);
    setProblem(newProblem === 'too_short' ? null : newProblem);
  };
  const sending = useAction(async (agreedRecord: SessionRecord) => {
    const finalProblem = findPairingCodeProblem(code);
    setProblem(finalProblem);
    if (finalProblem !== null) return;
    Keyboard.dismiss();
    setIsTyping(false);
    setSubmittedCode(code);
    await dispatch(queueTransfer(agreedRecord, code));
  });
  if (record === undefined) return null;

  const [currentTransfer] = transfers;
  const isSending = sending.isRunning || currentTransfer?.status === 'sending';
  const submittedTransfer =
    code === submittedCode ? transfers.find(transfer => transfer.code === code) : undefined;
  const isSubmitted = submittedTransfer !== undefined && submittedTransfer.status !== 'failed';
  const mainButton =
    isSubmitted && !isSending ? (
      <Button label={t('shop.done')} onPress={() => navigation.goBack()} />
    ) : (
      <Button
        label={t('shop.send')}
        isBusy={isSending}
        onPress={() => sending.startAction(record)}
      />
    );
  return (
    <Screen
      header={<ScreenHeader title={t('shop.title')} />}
      footer={hasServer ? mainButton : null}
      pinnedOffset={isTyping ? fieldOffset : undefined}
      contentKey={currentTransfer?.id}
    >
      <TransferPanel record={record} />
      {hasServer && !isSubmitted && (
        <Section
          title={t('shop.codeLabel')}
          onLayout={({ nativeEvent }) => setFieldOffset(nativeEvent.layout.y)}
        >
          <CodeInput
            label={t('shop.codeLabel')}
            code={code}
            isFocused={isTyping}
            onChangeText={handleCodeChange}
            onFocusChange={setIsTyping}
          />
          {problem === null ? (
            <AppText variant="caption" color="textSecondary">
              {t('shop.codeHint')}
            </AppText>
          ) : (
            <FieldError message={t(`shop.codeProblems.${problem}`)} />
          )}
        </Section>
      )}
      {!hasServer && (
        <ActionPanel
          icon="information-circle"
          title={t('shop.notSetUpTitle')}
          message={t('shop.notSetUpMessage')}
        />
      )}
      <ConsentSummary record={record} isSent={submittedTransfer?.status === 'sent'} />
    </Screen>
  );
}
