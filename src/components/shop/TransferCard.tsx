import { formatSessionId, type ShopTransfer } from '@probewise/core';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useStore';
import type { AppTranslator } from '@/i18n';
import { cancelTransfer, MAX_TRANSFER_ATTEMPTS, retryTransfer } from '@/store/thunks/transferQueue';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';

const STATUS_ICONS = {
  queued: { icon: 'time', color: 'warning' },
  sending: { icon: 'arrow-up-circle', color: 'accent' },
  sent: { icon: 'checkmark-circle', color: 'accent' },
  failed: { icon: 'close-circle', color: 'danger' },
} as const;

function describeTransfer(t: AppTranslator, transfer: ShopTransfer) {
  const { status, attempts, shopName, sessionId, lastError = 'unreachable' } = transfer;
  switch (status) {
    case 'queued':
      return {
        title: t('shop.transfer.queued'),
        message:
          attempts === 0
            ? t('shop.transfer.waitingForNetwork')
            : t('shop.transfer.waitingToRetry', { attempts, maxAttempts: MAX_TRANSFER_ATTEMPTS }),
      };
    case 'sending':
      return { title: t('shop.transfer.sending'), message: t('shop.transfer.sendingHint') };
    case 'sent':
      return {
        title: t('shop.transfer.sent', { shopName: shopName ?? '' }),
        message: t('shop.transfer.sentHint', { id: formatSessionId(sessionId) }),
      };
    case 'failed':
      return {
        title: t(
          lastError === 'invalid_code' ? 'shop.transfer.invalidCode' : 'shop.transfer.failed'
        ),
        message: t(`shop.transfer.errors.${lastError}`),
      };
  }
}

interface TransferCardProps {
  transfer: ShopTransfer;
}

export function TransferCard({ transfer }: TransferCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, status, code, lastError } = transfer;
  const { title, message } = describeTransfer(t, transfer);
  const route =
    code === undefined ? t('shop.transfer.byCable') : t('shop.transfer.byCode', { code });
  const canRetry = status === 'failed' && code !== undefined && lastError !== 'invalid_code';
  return (
    <ActionPanel {...STATUS_ICONS[status]} title={title} message={`${route}\n${message}`}>
      {status === 'queued' && (
        <Button
          variant="secondary"
          label={t('shop.transfer.cancel')}
          onPress={() => void dispatch(cancelTransfer(transfer))}
        />
      )}
      {canRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => void dispatch(retryTransfer(id))}
        />
      )}
    </ActionPanel>
  );
}
