import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import {
  Banner,
  CardList,
  EmptyState,
  ListPlaceholder,
  ListRow,
  MemberAvatar,
  Placeholder,
  SectionHeader,
  StatusLabel,
} from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { addDays } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';
import { formatPay } from '../../payRules';
import { describeMember } from '../lib/payrollTexts';
import { LockHistory } from './LockHistory';
import { PayrollChecks } from './PayrollChecks';
import { PayrollHero } from './PayrollHero';

function MemberRow({ member, currency, onPress }) {
  const isPartlyPriced = member.payPence !== null && member.unpricedMinutes > 0;
  return (
    <ListRow
      leading={<MemberAvatar name={member.name} />}
      title={member.name}
      titleAccessory={
        <>
          {member.isLeaver && <StatusLabel label="Leaver" />}
          {isPartlyPriced && <StatusLabel tone="warning" label="Rate missing" />}
        </>
      }
      subtitle={describeMember(member)}
      value={member.payPence === null ? undefined : formatPay(member.payPence, currency)}
      trailing={member.payPence === null && <StatusLabel tone="warning" label="Rate missing" />}
      onPress={onPress}
    />
  );
}

function PayrollHeader({ summary, checksQuery }) {
  const navigation = useNavigation();
  const {
    period,
    members,
    lockHistory: [lastEvent],
  } = summary;
  const hasMembers = members.length > 0;
  const unpricedCount = members.filter((member) => member.unpricedMinutes > 0).length;

  return (
    <>
      {hasMembers && (
        <PayrollHero
          summary={summary}
          totals={summary.totals}
          detail={formatCount(members.length, 'person', 'people')}
        />
      )}
      {!period.hasEnded && (
        <Banner
          message={`Runs until ${formatDate(period.endDate)}.`}
          actionLabel="Last period"
          onActionPress={() => navigation.setParams({ date: addDays(period.startDate, -1) })}
        />
      )}
      {period.lockId && (
        <Banner
          icon={Lock}
          title="These figures are final."
          message={`Locked by ${lastEvent.memberName} on ${formatDate(lastEvent.date)}.`}
        />
      )}
      {unpricedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unpricedCount, 'person has', 'people have')} hours with no rate.`}
          message="The pay above leaves those hours out."
        />
      )}
      {!period.lockId && <PayrollChecks query={checksQuery} showsSuccess={hasMembers && period.hasEnded} />}
      {hasMembers && <SectionHeader title="By person" detail="Pay for hours" />}
    </>
  );
}

export function PayrollList({ query, checksQuery, onMemberPress }) {
  const summary = query.data;
  return (
    <CardList
      query={query}
      items={summary?.members}
      header={summary && <PayrollHeader summary={summary} checksQuery={checksQuery} />}
      footer={summary && <LockHistory events={summary.lockHistory} />}
      placeholder={
        <>
          <Placeholder height={114} radius={28} />
          <Placeholder width={140} height={28} />
          <ListPlaceholder />
        </>
      }
      empty={
        <EmptyState
          icon={Banknote}
          tone="success"
          title="Nothing to pay in this period"
          message="Hours, leave and approved expenses add up here as your team works."
        />
      }
      renderItem={(member) => (
        <MemberRow member={member} currency={summary.currency} onPress={() => onMemberPress(member)} />
      )}
    />
  );
}
