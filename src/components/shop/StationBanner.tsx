import type { SessionRecord } from '@probewise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useStation } from '@/hooks/useStation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSessionTransfers } from '@/store/selectors/transferSelectors';
import { sendToStation } from '@/store/thunks/stationTransfer';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';

import { TransferCard } from './TransferCard';

interface StationBannerProps {
  record: SessionRecord;
}

/** Offers to send the session to a connected station, and shows how that went. */
export function StationBanner({ record }: StationBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const station = useStation();
  const [agreedRecord, setAgreedRecord] = useState<SessionRecord | null>(null);
  const lastTransfer = useAppSelector(state =>
    selectSessionTransfers(state, record.session.id).find(({ channel }) => channel === 'usb')
  );
  const sending = useAction(async (shopName: string) => {
    setAgreedRecord(record);
    await dispatch(sendToStation(record, shopName));
  });

  // A retest or a new note changes the record, which can then be sent again.
  const isEarlierSuccess = lastTransfer?.status === 'sent' && agreedRecord !== record;
  const isSameShop = station?.isCompatible === true && lastTransfer?.shopName === station.shopName;
  const transfer = isEarlierSuccess && !isSameShop ? undefined : lastTransfer;
  const isRepeat = lastTransfer?.status === 'failed' || (isEarlierSuccess && isSameShop);
  const canSend = station?.isCompatible === true && (isRepeat || !isSameShop);

  return (
    <>
      {transfer !== undefined && <TransferCard transfer={transfer} />}
      {station?.isCompatible === false && (
        <ActionPanel
          icon="alert-circle"
          title={t('shop.station.incompatible')}
          message={t('shop.station.incompatibleHint')}
        />
      )}
      {canSend && (
        <ActionPanel
          icon="storefront"
          color="accent"
          title={t('shop.station.question')}
          message={t('shop.station.consent', { shopName: station.shopName })}
        >
          <Button
            label={t(isRepeat ? 'shop.station.retry' : 'shop.station.send')}
            onPress={() => sending.startAction(station.shopName)}
          />
        </ActionPanel>
      )}
    </>
  );
}
