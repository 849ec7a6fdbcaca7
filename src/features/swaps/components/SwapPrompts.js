import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup, SectionHeader } from '../../../components';
import { useSwapOverviewQuery } from '../hooks/swapQueries';
import { OpenShiftRow } from './OpenShiftRow';
import { SwapRequestSheet } from './SwapRequestSheet';
import { SwapRow } from './SwapRow';

const MAX_OPEN_SHIFT_COUNT = 2;

/** The offers that await the member's answer, and the first open shifts. Those offered to the member come first. */
export function SwapPrompts() {
  const navigation = useNavigation();
  const { activeSwaps = [], openShifts = [] } = useSwapOverviewQuery().data ?? {};
  const [claimedShift, setClaimedShift] = useState(null);
  const offers = activeSwaps.filter((swap) => swap.canAccept);
  const firstOpenShifts = [...openShifts]
    .sort((first, second) => second.isOffered - first.isOffered)
    .slice(0, MAX_OPEN_SHIFT_COUNT);

  return (
    <>
      {offers.length + openShifts.length > 0 && (
        <>
          <SectionHeader
            title="Swaps and open shifts"
            actionLabel="See all"
            onActionPress={() => navigation.navigate('Swaps')}
          />
          <RowGroup>
            {offers.map((swap) => (
              <SwapRow key={swap.id} swap={swap} />
            ))}
            {firstOpenShifts.map((shift) => (
              <OpenShiftRow key={shift.id} shift={shift} onClaim={setClaimedShift} />
            ))}
          </RowGroup>
        </>
      )}
      {claimedShift && <SwapRequestSheet toShift={claimedShift} onClose={() => setClaimedShift(null)} />}
    </>
  );
}
