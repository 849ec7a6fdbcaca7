import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  CardList,
  EmptyState,
  IconButton,
  Screen,
  SectionHeader,
  SegmentedControl,
  TopBar,
} from '../../components';
import { useBranchPicker } from '../../features/branches';
import {
  JoinRequests,
  MemberRow,
  MemberSearchBar,
  searchMembers,
  useDirectoryQuery,
} from '../../features/members';
import { TodayOverview } from '../../features/timeEntries';
import { AddPeopleButtons } from './AddPeopleButtons';

const renderMember = (member) => <MemberRow member={member} />;

function SearchResults({ query, members }) {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <MemberSearchBar value={searchText} onChange={setSearchText} />
      <CardList
        query={query}
        items={searchMembers(members, searchText)}
        renderItem={renderMember}
        automaticallyAdjustKeyboardInsets
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Nobody found"
            message="Try part of their name, or a job."
          />
        }
      />
    </>
  );
}

function Directory({ query, members, branchId }) {
  const [selectedStatus, setSelectedStatus] = useState('active');
  const filterByStatus = (status) => members.filter((member) => member.status === status);
  const formerCount = filterByStatus('removed').length;
  const statusOptions = [
    { value: 'active', label: `Current ${filterByStatus('active').length}` },
    { value: 'removed', label: `Former ${formerCount}` },
  ];

  return (
    <CardList
      query={query}
      items={filterByStatus(formerCount > 0 ? selectedStatus : 'active')}
      renderItem={renderMember}
      header={
        <>
          <TodayOverview branchId={branchId} />
          <JoinRequests applicants={filterByStatus('pending')} />
          <SectionHeader title="Staff" />
          <AddPeopleButtons branchId={branchId} />
          {formerCount > 0 && (
            <SegmentedControl options={statusOptions} value={selectedStatus} onChange={setSelectedStatus} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={Users}
          title="Nobody works here yet"
          message="People appear here once they're added or have joined."
        />
      }
    />
  );
}

export function TeamScreen() {
  const { branchId, topBarProps, sheet } = useBranchPicker({ allowsAll: true });
  const directoryQuery = useDirectoryQuery();
  const [isSearching, setIsSearching] = useState(false);
  const members = (directoryQuery.data ?? []).filter(
    (member) => !branchId || member.branchIds.includes(branchId),
  );

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Team" {...topBarProps}>
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search staff'}
            onPress={() => setIsSearching(!isSearching)}
          />
        </TopBar>
      }
    >
      {isSearching ? (
        <SearchResults query={directoryQuery} members={members} />
      ) : (
        <Directory query={directoryQuery} members={members} branchId={branchId} />
      )}
      {sheet}
    </Screen>
  );
}
