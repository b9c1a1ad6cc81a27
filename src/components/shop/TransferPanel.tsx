import type { SessionRecord } from '@probewise/core';

import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentTransfer } from '@/store/selectors/transferSelectors';

import { StationOffer } from './StationOffer';
import { TransferCard } from './TransferCard';

interface TransferPanelProps {
  record: SessionRecord;
}

/** A checkup's one current transfer state, and the offer to send it to a connected station. */
export function TransferPanel({ record }: TransferPanelProps) {
  const transfer = useAppSelector(state => selectCurrentTransfer(state, record.session.id));
  return (
    <>
      {transfer !== undefined && (
        <TransferCard key={transfer.id} transfer={transfer} record={record} />
      )}
      <StationOffer record={record} currentTransfer={transfer} />
    </>
  );
}
