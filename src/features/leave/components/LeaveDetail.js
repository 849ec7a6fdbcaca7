import { View } from 'react-native';
import { AppText } from '../../../components';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { createStyleHook } from '../../../theme';
import { AbsenceSummaryCard } from '../../absences';
import {
  describeHalfDays,
  formatDays,
  formatLeaveDates,
  formatLeaveType,
  LEAVE_STATUS_LABELS,
} from '../lib/leaveFormats';
import { getDisplayedRange } from '../lib/leaveRanges';
import { ChargeList } from './ChargeList';
import { LeaveImpact } from './LeaveImpact';

function describeDecision(request) {
  const { status, deciderName, proposedStart, proposedEnd } = request;
  if (!deciderName || status === 'cancelled') return null;
  if (status === 'approved') return `Approved by ${deciderName}`;
  if (status === 'proposed')
    return `${getFirstName(deciderName)} proposed this instead of ${formatLeaveDates(request)}`;
  if (!proposedStart) return `Declined by ${deciderName}`;
  return `${deciderName} proposed ${formatLeaveDates({ startDate: proposedStart, endDate: proposedEnd })}, which was rejected`;
}

function Remark({ heading, text }) {
  const styles = useStyles();
  return (
    <View style={styles.remark}>
      <AppText variant="caption" color="textMuted">
        {heading}
      </AppText>
      {Boolean(text) && <AppText>{text}</AppText>}
    </View>
  );
}

export function LeaveDetail({ request }) {
  const range = getDisplayedRange(request);
  const decisionText = describeDecision(request);

  return (
    <>
      <AbsenceSummaryCard
        memberName={request.memberName}
        kindText={formatLeaveType(request.type)}
        statusLabel={LEAVE_STATUS_LABELS[request.status]}
        datesText={formatLeaveDates(range, { showsYear: true })}
        detailText={joinDetails(formatDays(range.days), describeHalfDays(range))}
      >
        {Boolean(request.note) && <Remark heading="Note" text={request.note} />}
        {decisionText && <Remark heading={decisionText} text={request.reason} />}
      </AbsenceSummaryCard>
      {request.impact && <LeaveImpact impact={request.impact} />}
      {request.dates.length > 0 && <ChargeList dates={request.dates} days={range.days} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  remark: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
