import type { SessionRecord, ShopTransfer } from '@probewise/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useStation } from '@/hooks/useStation';
import { useAppDispatch } from '@/hooks/useStore';
import { sendToStation } from '@/store/thunks/stationTransfer';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';

import { getTransferState } from './describeTransfer';

interface StationOfferProps {
  record: SessionRecord;
  currentTransfer: ShopTransfer | undefined;
}

/** Listens for a station while it is mounted, and offers to send the checkup to one. */
export function StationOffer({ record, currentTransfer }: StationOfferProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { stationLink } = useServices();
  useEffect(() => stationLink.requestListening(), [stationLink]);
  const station = useStation();
  const [hasAgreed, setHasAgreed] = useState(false);
  const sending = useAction(async (shopName: string) => {
    setHasAgreed(true);
    await dispatch(sendToStation(record, shopName));
  });

  if (station === null) return null;
  if (!station.isCompatible) {
    return (
      <ActionPanel
        icon="alert-circle"
        title={t('shop.station.incompatible')}
        message={t('shop.station.incompatibleHint')}
      />
    );
  }

  const { shopName } = station;
  const isSameStation = currentTransfer?.channel === 'usb' && currentTransfer.shopName === shopName;
  const state = isSameStation ? getTransferState(currentTransfer) : null;
  if (state === 'sending' || (state === 'sent' && hasAgreed)) return null;

  const repeatLabel = t(state === 'outdated' ? 'shop.transfer.update' : 'shop.station.retry');
  return (
    <ActionPanel
      icon="storefront"
      color="accent"
      title={t('shop.station.question')}
      message={t('shop.station.consent', { shopName })}
    >
      <Button
        label={isSameStation ? repeatLabel : t('shop.station.send')}
        onPress={() => sending.startAction(shopName)}
      />
    </ActionPanel>
  );
}
