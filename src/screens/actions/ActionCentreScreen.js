import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, ChipBar, EmptyState, Screen, SectionHeader, TopBar } from '../../components';
import { ALL_FILTER, filterActions, listFilterOptions, useActionsQuery } from '../../features/actions';
import { useBranchPicker } from '../../features/branches';
import { InboxButton } from '../../features/notifications';
import { ActionItem } from './ActionItem';

const SECTION_TITLES = { urgent: 'Urgent', waiting: 'Waiting for you', later: 'Coming up' };

export function ActionCentreScreen() {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const actionsQuery = useActionsQuery(branchPicker.branchId);
  const [selectedFilter, setSelectedFilter] = useState(ALL_FILTER);

  const allItems = actionsQuery.data ?? [];
  const filterOptions = listFilterOptions(allItems);
  // Deciding the last item of a filter returns to the whole list.
  const filter = filterOptions.some(({ value }) => value === selectedFilter) ? selectedFilter : ALL_FILTER;
  const items = filterActions(allItems, filter);

  function renderItem(item) {
    const isFirstOfSection = item === items.find(({ urgency }) => urgency === item.urgency);
    return (
      <View style={styles.item}>
        {isFirstOfSection && <SectionHeader title={SECTION_TITLES[item.urgency]} />}
        <ActionItem item={item} />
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
        items={items}
        isGrouped={false}
        getKey={({ kind, id }) => `${kind}:${id}`}
        renderItem={renderItem}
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

const styles = StyleSheet.create({ item: { gap: 12 } });
