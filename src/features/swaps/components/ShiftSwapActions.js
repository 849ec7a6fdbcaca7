import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Forward from 'lucide-react-native/icons/forward';
import { useState } from 'react';
import { Banner, Button, Columns, RowGroup } from '../../../components';
import { useShiftSwapStateQuery } from '../hooks/swapQueries';
import { SwapRequestSheet } from './SwapRequestSheet';
import { SwapRow } from './SwapRow';

/** What the member can do with a published shift: swap it, give it away or claim it. */
export function ShiftSwapActions({ shift }) {
  const navigation = useNavigation();
  const { data: swapState, error, refetch } = useShiftSwapStateQuery(shift.id);
  const [isClaiming, setIsClaiming] = useState(false);
  const openPicker = (mode) => navigation.navigate('SwapPicker', { shiftId: shift.id, mode });

  if (!swapState) {
    // `Screen` already explains being offline.
    if (!error || error.code === 'offline') return null;
    return (
      <Banner
        tone="warning"
        message="We couldn't check whether this shift can be swapped."
        actionLabel="Retry"
        onActionPress={() => refetch()}
      />
    );
  }
  return (
    <>
      {swapState.activeSwaps.length > 0 && (
        <RowGroup>
          {swapState.activeSwaps.map((swap) => (
            <SwapRow key={swap.id} swap={swap} />
          ))}
        </RowGroup>
      )}
      {swapState.canOffer && (
        <Columns>
          <Button icon={ArrowLeftRight} label="Swap" onPress={() => openPicker('exchanges')} />
          <Button
            variant="secondary"
            icon={Forward}
            label="Give away"
            onPress={() => openPicker('giveAways')}
          />
        </Columns>
      )}
      {swapState.canClaim && (
        <Button icon={CalendarPlus} label="Claim this shift" onPress={() => setIsClaiming(true)} />
      )}
      {isClaiming && <SwapRequestSheet toShift={swapState.shift} onClose={() => setIsClaiming(false)} />}
    </>
  );
}
