import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner, DateTile, ListRow, StatusLabel } from '../../../components';
import { describeChange, formatMemberNames, listGapDays } from '../lib/publishReview';
import { ExpandableSection } from './ExpandableSection';

// Limits the change rows rendered above the gaps.
const INITIAL_CHANGE_COUNT = 4;

function renderChange({ id, date, title, lines, status }) {
  return (
    <ListRow
      key={id}
      leading={<DateTile date={date} />}
      title={title}
      subtitle={lines.join('\n')}
      trailing={<StatusLabel {...status} />}
    />
  );
}

function renderGapDay({ date, reasons: [firstReason, ...otherReasons] }) {
  return (
    <ListRow
      key={date}
      leading={<DateTile date={date} />}
      title={firstReason}
      subtitle={otherReasons.join('\n')}
      trailing={<StatusLabel label="Gap" tone="danger" icon={TriangleAlert} />}
    />
  );
}

export function PublishReview({ diff: { changes, members }, days, shortfalls = [] }) {
  const notifiedMembers = members.filter((member) => member.isNotified);
  const unreachableMembers = members.filter((member) => !member.isNotified);

  return (
    <>
      <Banner icon={Bell} message={`${formatMemberNames(notifiedMembers) || 'Nobody'} will be notified.`} />
      {unreachableMembers.length > 0 && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={`${formatMemberNames(unreachableMembers)} won't be notified.`}
        />
      )}
      <ExpandableSection
        title="Changes"
        items={changes}
        initialCount={INITIAL_CHANGE_COUNT}
        renderItem={(change) => renderChange(describeChange(change, members))}
      />
      <ExpandableSection
        title="Days short of cover"
        items={listGapDays(days, shortfalls)}
        renderItem={renderGapDay}
      />
    </>
  );
}
