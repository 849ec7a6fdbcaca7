import { useLinkTo } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { Button, CardList, EmptyState, Screen, SegmentedControl, TopBar } from '../../components';
import {
  OpenShiftRow,
  SwapRequestSheet,
  SwapRow,
  useSwapOverviewQuery,
  useSwapsQuery,
} from '../../features/swaps';

const formatTabLabel = (title, items) => (items?.length > 0 ? `${title} ${items.length}` : title);

export function SwapsScreen() {
  const linkTo = useLinkTo();
  const overviewQuery = useSwapOverviewQuery();
  const swapsQuery = useSwapsQuery();
  const { openShifts, activeSwaps } = overviewQuery.data ?? {};
  const [tab, setTab] = useState('openShifts');
  const [claimedShift, setClaimedShift] = useState(null);

  const tabOptions = [
    { value: 'openShifts', label: formatTabLabel('Open shifts', openShifts) },
    { value: 'swaps', label: formatTabLabel('Your swaps', activeSwaps) },
  ];
  const tabs = <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />;

  return (
    <Screen isScrollable={false} topBar={<TopBar title="Swaps and open shifts" />}>
      {tab === 'openShifts' ? (
        <CardList
          query={overviewQuery}
          items={openShifts}
          header={tabs}
          renderItem={(shift) => <OpenShiftRow shift={shift} onClaim={setClaimedShift} />}
          empty={
            <EmptyState
              icon={CalendarCheck}
              title="No open shifts"
              message="When there's a spare shift that you could work, you can claim it here."
            />
          }
        />
      ) : (
        <CardList
          query={swapsQuery}
          header={tabs}
          renderItem={(swap) => <SwapRow swap={swap} />}
          empty={
            <EmptyState
              icon={ArrowLeftRight}
              title="No swaps yet"
              message="Can't make a shift? Swap it with a colleague or give it away."
            >
              <Button label="Choose a shift" onPress={() => linkTo('/my-week')} />
            </EmptyState>
          }
        />
      )}
      {claimedShift && <SwapRequestSheet toShift={claimedShift} onClose={() => setClaimedShift(null)} />}
    </Screen>
  );
}
