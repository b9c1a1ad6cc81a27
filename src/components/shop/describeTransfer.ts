import { formatSessionId, type ShopTransfer } from '@probewise/core';

import type { AppTranslator } from '@/i18n';
import { getRemainingDelayMs, MAX_TRANSFER_ATTEMPTS } from '@/store/thunks/transferAttempt';

export const STATE_ICONS = {
  queued: { icon: 'time', color: 'warning' },
  sending: { icon: 'arrow-up-circle', color: 'accent' },
  sent: { icon: 'checkmark-circle', color: 'accent' },
  outdated: { icon: 'sync-circle', color: 'warning' },
  cancelled: { icon: 'help-circle', color: 'warning' },
  invalidCode: { icon: 'close-circle', color: 'danger' },
  failed: { icon: 'close-circle', color: 'danger' },
} as const;

export function getTransferState({
  status,
  lastError,
  isOutdated,
}: ShopTransfer): keyof typeof STATE_ICONS {
  if (status === 'sent' && isOutdated === true) return 'outdated';
  if (lastError === 'cancelled') return 'cancelled';
  return lastError === 'invalid_code' ? 'invalidCode' : status;
}

export function getTransferTitle(t: AppTranslator, transfer: ShopTransfer): string {
  return t(`shop.transfer.titles.${getTransferState(transfer)}`, {
    shopName: transfer.shopName ?? '',
  });
}

function describeWait(t: AppTranslator, transfer: ShopTransfer, nowMs: number): string {
  const { attempts } = transfer;
  const minuteCount = Math.ceil(getRemainingDelayMs(transfer, nowMs) / 60_000);
  if (minuteCount > 0) return t('shop.transfer.waitingForServer', { count: minuteCount });
  return attempts === 0 || transfer.retryAt !== undefined
    ? t('shop.transfer.waitingForNetwork')
    : t('shop.transfer.waitingToRetry', { attempts, maxAttempts: MAX_TRANSFER_ATTEMPTS });
}

function describeFailure(t: AppTranslator, transfer: ShopTransfer): string {
  const { channel, lastError = 'unreachable', codeRefusal = 'unknown' } = transfer;
  const cause =
    lastError === 'invalid_code'
      ? t(`shop.transfer.codeRefusals.${codeRefusal}`)
      : t(`shop.transfer.errors.${lastError}`);
  if (transfer.hasUnansweredRequest === true) {
    const noticeKey = transfer.isOutdated === true ? 'outdatedMayHaveArrived' : 'mayHaveArrived';
    return `${cause} ${t(`shop.transfer.${noticeKey}`)}`;
  }
  const isCodeUnvalidated = channel === 'code' && transfer.shopName === undefined;
  return isCodeUnvalidated ? `${t('shop.transfer.nothingSent')} ${cause}` : cause;
}

export function describeTransfer(t: AppTranslator, transfer: ShopTransfer, nowMs: number): string {
  const { status, sessionId, shopName = '', isOutdated = false } = transfer;
  switch (status) {
    case 'queued': {
      const wait = describeWait(t, transfer, nowMs);
      return isOutdated ? `${wait} ${t('shop.transfer.queuedOutdatedHint')}` : wait;
    }
    case 'sending':
      return t('shop.transfer.sendingHint');
    case 'sent':
      return isOutdated
        ? t('shop.transfer.outdatedHint', { shopName })
        : t('shop.transfer.sentHint', { id: formatSessionId(sessionId) });
    case 'failed':
      return describeFailure(t, transfer);
  }
}
