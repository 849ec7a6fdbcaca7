import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import {
  CardList,
  EmptyState,
  ListRow,
  MemberAvatar,
  SectionHeader,
  StatTile,
  StatusLabel,
} from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeOvertime } from '../../payRules';
import { listUnresolvedTexts } from '../lib/timesheetTexts';
import { TimesheetPlaceholder, TimesheetTiles } from './TimesheetTiles';

function describeApproval({ workedMinutes, unapprovedCount }, period) {
  if (unapprovedCount > 0) return `${unapprovedCount} to approve`;
  if (workedMinutes === 0) return 'No hours';
  return period.lockId ? 'Locked' : 'All approved';
}

function MemberRow({ member, period, onPress }) {
  const unresolvedText = joinDetails(...listUnresolvedTexts(member.unresolvedCounts));
  return (
    <ListRow
      leading={<MemberAvatar name={member.name} />}
      title={member.name}
      titleAccessory={member.isLeaver && <StatusLabel label="Leaver" />}
      subtitle={unresolvedText || joinDetails(describeApproval(member, period), describeOvertime(member))}
      subtitleColor={unresolvedText ? 'warning' : 'textMuted'}
      value={formatHoursMinutes(member.workedMinutes)}
      onPress={onPress}
    />
  );
}

function TeamHeader({ team }) {
  const unresolvedCount = team.members
    .flatMap((member) => Object.values(member.unresolvedCounts))
    .reduce((sum, count) => sum + count, 0);
  return (
    <>
      <TimesheetTiles totals={team}>
        <StatTile
          icon={Flag}
          tone={unresolvedCount > 0 ? 'brand' : 'success'}
          value={unresolvedCount}
          label="To check"
        />
      </TimesheetTiles>
      <SectionHeader title="By person" detail="Hours" />
    </>
  );
}

export function TeamTimesheetList({ query, onMemberPress }) {
  const team = query.data;
  return (
    <CardList
      query={query}
      items={team?.members}
      header={team?.members.length > 0 && <TeamHeader team={team} />}
      placeholder={<TimesheetPlaceholder />}
      empty={
        <EmptyState
          icon={ClipboardCheck}
          tone="info"
          title="Nobody works here yet"
          message="Timesheets appear once this branch has staff."
        />
      }
      renderItem={(member) => (
        <MemberRow member={member} period={team.period} onPress={() => onMemberPress(member)} />
      )}
    />
  );
}
