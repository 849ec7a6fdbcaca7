import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  Button,
  EmptyState,
  ListPlaceholder,
  Placeholder,
  QueryView,
  Screen,
  TopBar,
} from '../../components';
import {
  CandidateList,
  CoverSummary,
  GapPicker,
  OfferCoverButton,
  useGapSelection,
} from '../../features/cover';
import { formatLongDate } from '../../lib/dateFormats';

/** Opens on `shiftId`, or on the gaps of `branchId` and `date`, with `gapId` selected if it is given. */
export function FindCoverScreen({ route, navigation }) {
  const { gapsQuery, searchQuery, pickerProps, setTarget, hasTarget } = useGapSelection(route.params ?? {});
  const search = searchQuery.data;
  const doneButton = <Button label="Done" onPress={() => navigation.goBack()} />;

  function renderFooter() {
    if (search?.canOffer) return <OfferCoverButton search={search} onTargetChange={setTarget} />;
    return search?.status === 'covered' && doneButton;
  }

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title="Find cover" subtitle={search && formatLongDate(search.shift.date)} />}
      footer={renderFooter()}
    >
      <GapPicker {...pickerProps} />
      <QueryView
        query={hasTarget ? searchQuery : gapsQuery}
        placeholder={
          <>
            <Placeholder height={62} />
            <Placeholder height={58} />
            <ListPlaceholder rowCount={3} />
          </>
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="No gaps to fill"
            message="Nothing on this day needs cover any more."
          >
            {doneButton}
          </EmptyState>
        }
      >
        {() => (
          <>
            <CoverSummary search={search} />
            <CandidateList search={search} onTargetChange={setTarget} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
