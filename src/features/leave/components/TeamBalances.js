import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, CardList, EmptyState, ListRow, MemberAvatar, PeriodStepper } from '../../../components';
import { addDays } from '../../../lib/dates';
import { joinDetails } from '../../../lib/textFormats';
import { useTeamBalancesQuery } from '../hooks/leaveQueries';
import { formatFigure, formatLeaveYear } from '../lib/leaveFormats';

function RemainingFigure({ balance: { remainingDays, allowanceDays } }) {
  return (
    <View>
      {remainingDays !== null && (
        <AppText variant="heading" color={remainingDays < 0 ? 'danger' : 'text'} align="right">
          {formatFigure(remainingDays)}
        </AppText>
      )}
      <AppText variant="label" color="textMuted" align="right">
        {remainingDays === null ? 'Not set' : `of ${formatFigure(allowanceDays)} left`}
      </AppText>
    </View>
  );
}

/** Everyone's balance for a leave year. It has its own scroll container. */
export function TeamBalances({ branchId, header }) {
  const navigation = useNavigation();
  const [date, setDate] = useState(undefined);
  const balancesQuery = useTeamBalancesQuery({ branchId, date });
  const { leaveYear, balances = [] } = balancesQuery.data ?? {};

  return (
    <CardList
      query={balancesQuery}
      items={balances}
      getKey={(balance) => balance.membershipId}
      header={
        <>
          {header}
          {leaveYear && (
            <PeriodStepper
              label={formatLeaveYear(leaveYear)}
              unit="leave year"
              onPrevious={() => setDate(addDays(leaveYear.startDate, -1))}
              onNext={() => setDate(addDays(leaveYear.endDate, 1))}
            />
          )}
        </>
      }
      renderItem={(balance) => (
        <ListRow
          leading={<MemberAvatar name={balance.memberName} />}
          title={balance.memberName}
          subtitle={joinDetails(
            `${balance.approvedDays} approved`,
            balance.pendingDays > 0 && `${balance.pendingDays} pending`,
          )}
          trailing={<RemainingFigure balance={balance} />}
          onPress={() => navigation.navigate('MemberLeave', { id: balance.membershipId, date })}
        />
      )}
      empty={
        <EmptyState
          icon={Users}
          tone="teal"
          title="Nobody works here yet"
          message="Balances appear once staff join this branch."
        />
      }
    />
  );
}
