import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Banner, Columns, IconTile, ListRow, RowGroup, SectionHeader, StatTile } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { describeOvertime, formatPay } from '../../payRules';
import { formatExpenses } from '../lib/payrollTexts';
import { PayrollHero } from './PayrollHero';
import { PayrollRecords } from './PayrollRecords';

function PayLineRow({ line, currency, onPress }) {
  const hoursText = formatHoursMinutes(line.workedMinutes);
  const hasRate = line.ratePence !== null;
  const multiplierText = line.overtimeMultiplier > 1 ? ` at\u00A0${line.overtimeMultiplier}×` : '';
  return (
    <ListRow
      leading={<IconTile icon={Banknote} tone={hasRate ? 'success' : 'warning'} />}
      title={hasRate ? `${hoursText} at ${formatPay(line.ratePence, currency)}` : `${hoursText} worked`}
      subtitle={joinDetails(
        line.lateEntryDate && `Carried over from ${formatDate(line.lateEntryDate)}`,
        line.overtimeMinutes > 0 && `Includes ${describeOvertime(line)}${multiplierText}`,
      )}
      value={formatPay(line.payPence, currency)}
      onPress={onPress}
    />
  );
}

/** `onContractPress` is undefined when the user cannot open the member's profile. */
export function PayrollMemberDetails({ member, summary, onHoursPress, onContractPress }) {
  const { currency, branchNames } = summary;
  const renderTile = (label, minutes, icon, tone) => (
    <StatTile
      icon={icon}
      tone={tone}
      value={formatHoursMinutes(minutes)}
      label={label}
      onPress={onHoursPress}
    />
  );

  return (
    <>
      <PayrollHero summary={summary} totals={member} detail={member.isLeaver && 'Leaver'} />
      <Columns>
        {renderTile('Regular', member.workedMinutes - member.overtimeMinutes, Clock, 'info')}
        {renderTile('Overtime', member.overtimeMinutes, TrendingUp, 'warning')}
        {renderTile('Bank holiday', member.bankHolidayMinutes, PartyPopper, 'violet')}
      </Columns>
      <SectionHeader title="Hours and rates" />
      <RowGroup>
        {member.lines.map((line, index) => (
          <PayLineRow key={index} line={line} currency={currency} onPress={onHoursPress} />
        ))}
        <ListRow
          leading={<IconTile icon={IdCard} tone="info" />}
          title="Contract"
          subtitle={member.payrollNumber ? `Payroll number ${member.payrollNumber}` : 'No payroll number'}
          onPress={onContractPress}
        />
      </RowGroup>
      <PayrollRecords title="Time off" records={member.records.filter(({ kind }) => kind !== 'expense')} />
      <PayrollRecords
        title="Expenses"
        detail={formatExpenses(member.expenses)}
        records={member.records.filter(({ kind }) => kind === 'expense')}
      />
      {member.homeBranchName && !branchNames.includes(member.homeBranchName) && (
        <Banner
          message={`${getFirstName(member.name)}'s time off and expenses are in the ${member.homeBranchName} payroll, so they're only paid once.`}
        />
      )}
    </>
  );
}
