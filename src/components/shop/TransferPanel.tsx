import type { SessionRecord } from '@probewise/core';

import { useAppSelector } from '@/hooks/useStore';
import { selectVisibleTransfers } from '@/store/selectors/transferSelectors';

import { StationOffer } from './StationOffer';
import { TransferCard } from './TransferCard';

interface TransferPanelProps {
  record: SessionRecord;
}

/** A checkup's transfer states, and the offer to send it to a connected station. */
export function TransferPanel({ record }: TransferPanelProps) {
  const transfers = useAppSelector(state => selectVisibleTransfers(state, record.session.id));
  return (
    <>
      {transfers.map(transfer => (
        <TransferCard key={transfer.id} transfer={transfer} record={record} />
      ))}
      <StationOffer record={record} currentTransfer={transfers[0]} />
    </>
  );
}
