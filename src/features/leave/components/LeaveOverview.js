import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CardList,
  EmptyState,
  getQueryStatus,
  ListPlaceholder,
  OptionSheet,
  Placeholder,
  Screen,
  SectionHeader,
  TopBar,
} from '../../../components';
import { useLeaveBalanceQuery, useLeaveRequestsQuery } from '../hooks/leaveQueries';
import { formatLeaveYear } from '../lib/leaveFormats';
import { BalanceCard } from './BalanceCard';
import { BalanceSheet } from './BalanceSheet';
import { LeaveRow } from './LeaveRow';
import { ProposalButtons } from './ProposalButtons';

const BALANCE_CARD_HEIGHT = 142;

function Proposals({ requests, leaveYear }) {
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs your answer" />
      {requests.map((request) => (
        <Card key={request.id} style={styles.proposalCard}>
          <LeaveRow request={request} leaveYear={leaveYear} />
          <View style={styles.proposalButtons}>
            <ProposalButtons request={request} />
          </View>
        </Card>
      ))}
    </>
  );
}

/**
 * The screen of one member's balance and requests by leave year.
 *
 * @param {object} props
 * @param {string} [props.initialDate] A date of the leave year that is shown first. Default: today.
 * @param {string} [props.title] Default: the member's name.
 * @param {(balance: object | undefined) => import('react').ReactNode} props.renderActions Goes under the balance.
 */
export function LeaveOverview({
  membershipId,
  initialDate,
  title,
  listTitle,
  topBarActions,
  renderActions,
  footer,
}) {
  const [date, setDate] = useState(initialDate);
  const [openSheet, setOpenSheet] = useState(null);
  const balanceQuery = useLeaveBalanceQuery({ membershipId, date });
  const requestsQuery = useLeaveRequestsQuery({ membershipId, date });
  const closeSheet = () => setOpenSheet(null);

  const balanceStatus = getQueryStatus(balanceQuery);
  const balance = balanceStatus === 'ready' ? balanceQuery.data : undefined;
  const requests = requestsQuery.data ?? [];
  const listedRequests = requests
    .filter(({ canAnswer }) => !canAnswer)
    .sort((first, second) => second.startDate.localeCompare(first.startDate));

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          title={title ?? balance?.memberName ?? 'Leave'}
          subtitle={balance && formatLeaveYear(balance.leaveYear)}
          onSubtitlePress={balance && (() => setOpenSheet('year'))}
        >
          {topBarActions}
        </TopBar>
      }
    >
      <CardList
        query={balance ? requestsQuery : balanceQuery}
        items={listedRequests}
        placeholder={<ListPlaceholder rowCount={3} />}
        header={
          <>
            {balanceStatus === 'loading' && <Placeholder height={BALANCE_CARD_HEIGHT} />}
            {balance && <BalanceCard balance={balance} onPress={() => setOpenSheet('balance')} />}
            {renderActions(balance)}
            {balance && (
              <Proposals
                requests={requests.filter(({ canAnswer }) => canAnswer)}
                leaveYear={balance.leaveYear}
              />
            )}
            {balance && listedRequests.length > 0 && <SectionHeader title={listTitle} />}
          </>
        }
        renderItem={(request) => <LeaveRow request={request} leaveYear={balance.leaveYear} />}
        empty={
          requests.length === 0 ? (
            <EmptyState
              icon={TreePalm}
              tone="teal"
              title="No leave in this year"
              message="Requests will appear here."
            />
          ) : null
        }
        footer={footer}
      />
      {balance && openSheet === 'year' && (
        <OptionSheet
          title="Leave year"
          options={balance.leaveYears.map((leaveYear) => ({
            value: leaveYear.startDate,
            label: formatLeaveYear(leaveYear),
          }))}
          value={balance.leaveYear.startDate}
          onSelect={setDate}
          onClose={closeSheet}
        />
      )}
      {balance && openSheet === 'balance' && <BalanceSheet balance={balance} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  proposalCard: { padding: 0, paddingTop: 4, gap: 0 },
  proposalButtons: { paddingHorizontal: 14, paddingBottom: 14 },
});
