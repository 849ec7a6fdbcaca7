import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Button,
  CardList,
  ChipBar,
  EmptyState,
  RowGroup,
  Screen,
  SectionHeader,
  SegmentedControl,
  StatusLabel,
  TopBar,
} from '../../components';
import { SwapOptionRow, SwapRequestSheet, SwapShiftRow, useSwapOptionsQuery } from '../../features/swaps';
import { formatDate } from '../../lib/dateFormats';

const ANY_DATE = 'any';

// Each value is the key of its list in `SwapOptions`.
const MODES = [
  {
    value: 'exchanges',
    label: 'Swap',
    heading: 'Take a shift instead',
    emptyMessage: 'No shift would work for both of you. You could give yours away instead.',
  },
  {
    value: 'giveAways',
    label: 'Give away',
    heading: 'Who is free to take it',
    emptyMessage: 'Nobody at this branch who can work your shift is free then.',
  },
];

function listDateOptions(exchanges) {
  const dates = [...new Set(exchanges.map(({ toShift }) => toShift.date))].sort();
  return [
    { value: ANY_DATE, label: 'Any day' },
    ...dates.map((date) => ({ value: date, label: formatDate(date) })),
  ];
}

export function SwapPickerScreen({ route, navigation }) {
  const optionsQuery = useSwapOptionsQuery(route.params.shiftId);
  const mode = MODES.find(({ value }) => value === route.params.mode) ?? MODES[0];
  const [date, setDate] = useState(ANY_DATE);
  const [showsOtherRoles, setShowsOtherRoles] = useState(false);
  const [selectedOption, setSelectedOption] = useState(null);
  const { fromShift, exchanges } = optionsQuery.data ?? {};
  const options = optionsQuery.data?.[mode.value].filter(
    ({ toShift }) => !toShift || date === ANY_DATE || toShift.date === date,
  );
  const isVisible = (option) => showsOtherRoles || !option.isRoleMismatch;
  const visibleOptions = options?.filter(isVisible);

  const otherRolesButton = options?.length > visibleOptions?.length && (
    <Button isCompact variant="secondary" label="Show other roles" onPress={() => setShowsOtherRoles(true)} />
  );

  const header = fromShift && (
    <>
      <RowGroup>
        <SwapShiftRow shift={fromShift} trailing={<StatusLabel tone="brand" label="Your shift" />} />
      </RowGroup>
      <SegmentedControl
        options={MODES}
        value={mode.value}
        onChange={(value) => navigation.setParams({ mode: value })}
      />
      {visibleOptions.length > 0 && <SectionHeader title={mode.heading} />}
      {mode.value === 'exchanges' && exchanges.some(isVisible) && (
        <ChipBar options={listDateOptions(exchanges.filter(isVisible))} value={date} onChange={setDate} />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} topBar={<TopBar title="Swap a shift" />}>
      <CardList
        query={optionsQuery}
        items={visibleOptions}
        getKey={({ toShift, toMember }) => (toShift ?? toMember).id}
        header={header}
        renderItem={(option) => (
          <SwapOptionRow option={option} fromShift={fromShift} onPress={() => setSelectedOption(option)} />
        )}
        footer={visibleOptions?.length > 0 && otherRolesButton}
        empty={
          <EmptyState icon={Users} title="No matches" message={mode.emptyMessage}>
            {otherRolesButton}
          </EmptyState>
        }
      />
      {selectedOption && (
        <SwapRequestSheet
          fromShift={fromShift}
          toShift={selectedOption.toShift}
          toMember={selectedOption.toMember}
          onClose={() => setSelectedOption(null)}
          onRequested={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
