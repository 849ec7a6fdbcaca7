import { Banner, Placeholder, QueryView, Screen, SectionHeader, TopBar } from '../../components';
import { useProfile } from '../../features/session';
import {
  describeSwapProgress,
  SwapButtons,
  SwapTerms,
  SwapWarnings,
  useSwapQuery,
} from '../../features/swaps';

export function SwapScreen({ route }) {
  const { membership } = useProfile();
  const swapQuery = useSwapQuery(route.params.id);
  const swap = swapQuery.data;

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title={swap?.kind === 'claim' ? 'Open shift claim' : 'Shift swap'} />}
      footer={(swap?.canDecline || swap?.canCancel) && <SwapButtons swap={swap} />}
    >
      <QueryView
        query={swapQuery}
        placeholder={
          <>
            <Placeholder height={186} />
            <Placeholder height={58} />
          </>
        }
      >
        {() => (
          <>
            <SwapTerms swap={swap} viewerId={membership.id} />
            <Banner {...describeSwapProgress(swap)} />
            {swap.warnings.length > 0 && <SectionHeader title="If this goes ahead" />}
            <SwapWarnings warnings={swap.warnings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
