import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { AppText, Card, IconTile, MemberAvatar } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';
import { createStyleHook } from '../../../theme';

function formatReassignment({ member, previousMember }, viewerId) {
  if (!member) return 'Becomes an open shift';
  const subject = member.id === viewerId ? 'You take' : `${member.name} takes`;
  if (!previousMember) return `${subject} an open shift`;
  return `${subject} ${previousMember.id === viewerId ? 'your' : `${previousMember.name}'s`} shift`;
}

function Reassignment({ shift, member, isOwn, text }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.reassignment}>
      {member ? (
        <MemberAvatar name={member.name} size={44} />
      ) : (
        <IconTile icon={CalendarPlus} tone="danger" size={44} />
      )}
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={isOwn ? 'brand' : 'textMuted'}>
          {text}
        </AppText>
        <AppText variant="heading">{joinDetails(formatDate(shift.date), formatTimeRange(shift))}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(shift.label, shift.branchName)}
        </AppText>
      </View>
    </View>
  );
}

/** Who works which shift after `swap`, the viewer's own shift first. */
export function SwapTerms({ swap, viewerId }) {
  const styles = useStyles();
  const [firstReassignment, secondReassignment] = [
    { shift: swap.toShift, member: swap.fromMember, previousMember: swap.toMember },
    { shift: swap.fromShift, member: swap.toMember, previousMember: swap.fromMember },
  ]
    .filter(({ shift }) => shift)
    .map((reassignment) => ({
      ...reassignment,
      isOwn: reassignment.member?.id === viewerId,
      text: formatReassignment(reassignment, viewerId),
    }))
    .sort((first, second) => second.isOwn - first.isOwn);

  return (
    <Card>
      <Reassignment {...firstReassignment} />
      {secondReassignment && (
        <>
          <View style={styles.separator}>
            <IconTile icon={ArrowDownUp} tone="neutral" size={28} />
            <View style={styles.line} />
          </View>
          <Reassignment {...secondReassignment} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  reassignment: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 20, marginVertical: -10, paddingLeft: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
