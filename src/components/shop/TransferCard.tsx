import type { SessionRecord, ShopTransfer } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import {
  cancelTransfer,
  dismissFailure,
  isRemovable,
  queueTransfer,
} from '@/store/thunks/transferQueue';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';

import {
  describeTransfer,
  getTransferState,
  getTransferTitle,
  STATE_ICONS,
} from './describeTransfer';

const CLOCK_INTERVAL_MS = 1000;

/** A time that is at most `CLOCK_INTERVAL_MS` ahead, so that a countdown never overstates its wait. */
function useCountdownTimeMs(isRunning: boolean): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return timeMs + CLOCK_INTERVAL_MS;
}

interface TransferCardProps {
  transfer: ShopTransfer;
  record: SessionRecord;
}

/** One transfer's state. Sending again always sends `record` as it is now. */
export function TransferCard({ transfer, record }: TransferCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, code, isOutdated = false, isFailureUnacknowledged = false } = transfer;
  const state = getTransferState(transfer);
  const nowMs = useCountdownTimeMs(status === 'queued' || status === 'sending');
  const sending = useAction((sameCode: string) => dispatch(queueTransfer(record, sameCode)));

  const route =
    code === undefined ? t('shop.transfer.byCable') : t('shop.transfer.byCode', { code });
  const lines = [route, describeTransfer(t, transfer, nowMs)];
  if (state === 'outdated' && code === undefined) lines.push(t('shop.transfer.plugInToUpdate'));

  const canUpdate = state === 'outdated' || (state === 'queued' && isOutdated);
  const canRetry = state === 'failed' || state === 'cancelled';
  const canDismiss = status === 'failed' && (isRemovable(transfer) || isFailureUnacknowledged);
  return (
    <ActionPanel
      {...STATE_ICONS[state]}
      title={getTransferTitle(t, transfer)}
      message={lines.join('\n')}
    >
      {code !== undefined && (canUpdate || canRetry) && (
        <Button
          variant={canUpdate ? 'primary' : 'secondary'}
          icon={canUpdate ? 'arrow-up' : 'refresh'}
          label={t(canUpdate ? 'shop.transfer.update' : 'common.tryAgain')}
          onPress={() => sending.startAction(code)}
        />
      )}
      {state === 'queued' && (
        <Button
          variant="secondary"
          label={t('shop.transfer.cancel')}
          onPress={() => void dispatch(cancelTransfer(transfer))}
        />
      )}
      {canDismiss && (
        <Button
          variant="link"
          label={t('shop.transfer.dismiss')}
          onPress={() => void dispatch(dismissFailure(transfer))}
        />
      )}
    </ActionPanel>
  );
}
