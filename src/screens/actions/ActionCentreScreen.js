import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, ChipBar, EmptyState, Screen, SectionHeader, TopBar } from '../../components';
import {
  ALL_FILTER,
  filterActions,
  groupActions,
  listFilterOptions,
  useActionsQuery,
} from '../../features/actions';
import { useBranchPicker } from '../../features/branches';
import { InboxButton } from '../../features/notifications';
import { usePressDebounce } from '../../lib/usePressDebounce';
import { ActionGroup } from './ActionGroup';

const SECTION_TITLES = { urgent: 'Urgent', waiting: 'Waiting for you', later: 'Coming up' };

export function ActionCentreScreen() {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const actionsQuery = useActionsQuery(branchPicker.branchId);
  const [selectedFilter, setSelectedFilter] = useState(ALL_FILTER);
  const approvalDebounce = usePressDebounce();

  const allItems = actionsQuery.data ?? [];
  const filterOptions = listFilterOptions(allItems);
  // Deciding the last item of a filter returns to the whole list.
  const filter = filterOptions.some(({ value }) => value === selectedFilter) ? selectedFilter : ALL_FILTER;

  function renderGroup({ items, urgency, startsSection }) {
    return (
      <View style={styles.group}>
        {startsSection && <SectionHeader title={SECTION_TITLES[urgency]} />}
        <ActionGroup items={items} debounce={approvalDebounce} />
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Action Centre" {...branchPicker.topBarProps}>
          <InboxButton />
        </TopBar>
      }
    >
      <CardList
        query={actionsQuery}
        items={groupActions(filterActions(allItems, filter))}
        isGrouped={false}
        initialNumToRender={5}
        renderItem={renderGroup}
        header={
          allItems.length > 0 && (
            <ChipBar options={filterOptions} value={filter} onChange={setSelectedFilter} />
          )
        }
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="All clear"
            message="Gaps in the rota and anything that needs your approval will appear here."
          />
        }
      />
      {branchPicker.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: 12 } });
