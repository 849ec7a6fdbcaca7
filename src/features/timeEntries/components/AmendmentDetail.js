import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileClock from 'lucide-react-native/icons/file-clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText, Columns, IconTile, ListRow, RowGroup } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { createStyleHook, useTheme } from '../../../theme';
import { SummaryCard, SummaryFigure } from './SummaryCard';

const STATUS_PROPS = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success', icon: Check },
  rejected: { label: 'Rejected', tone: 'danger', icon: X },
};

function getDifferenceProps({ proposedTimes, previousTimes }) {
  const addedMinutes = proposedTimes.workedMinutes - (previousTimes?.workedMinutes ?? 0);
  if (addedMinutes === 0) return { value: 'No change', label: 'to paid time' };
  return {
    value: `${addedMinutes > 0 ? '+' : '−'}${formatDuration(Math.abs(addedMinutes))}`,
    label: 'of paid time',
  };
}

function TimesPanel({ label, tone, times, showsDate }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].fill;
  const breakLines = times.breaks.map((range) => `Break ${formatTimeRange(range)}`);
  return (
    <View accessible style={[styles.panel, { backgroundColor }]}>
      <AppText variant="labelStrong" color={tone}>
        {joinDetails(label, showsDate && formatDate(times.date))}
      </AppText>
      <AppText variant="heading">{formatTimeRange(times)}</AppText>
      <AppText variant="label">{breakLines.join('\n') || 'No break'}</AppText>
      <AppText variant="label">{`${formatHoursMinutes(times.workedMinutes)} worked`}</AppText>
    </View>
  );
}

export function AmendmentDetail({ amendment }) {
  const navigation = useNavigation();
  const { proposedTimes, previousTimes, status, timeEntryId, rejectionReason } = amendment;
  const statusProps = STATUS_PROPS[status];
  const showsDate = Boolean(previousTimes) && previousTimes.date !== proposedTimes.date;

  return (
    <>
      <SummaryCard record={amendment} date={proposedTimes.date} statusProps={statusProps}>
        <SummaryFigure {...getDifferenceProps(amendment)} />
        <Columns>
          {previousTimes && (
            <TimesPanel label="Original" tone="neutral" times={previousTimes} showsDate={showsDate} />
          )}
          <TimesPanel label="Requested" tone="violet" times={proposedTimes} showsDate={showsDate} />
        </Columns>
      </SummaryCard>
      <RowGroup>
        <ListRow
          title={`Asked on ${formatDate(amendment.createdDate)}`}
          subtitle={`“${amendment.reason}”`}
          leading={<IconTile icon={MessageSquareText} tone="violet" />}
        />
        {status !== 'pending' && (
          <ListRow
            title={`${statusProps.label} by ${amendment.deciderName}`}
            subtitle={joinDetails(
              formatDate(amendment.decidedDate),
              rejectionReason && `“${rejectionReason}”`,
            )}
            leading={<IconTile icon={statusProps.icon} tone={statusProps.tone} />}
          />
        )}
        {timeEntryId && (
          <ListRow
            title="Time entry"
            subtitle="Shift, flags and history"
            leading={<IconTile icon={FileClock} tone="info" />}
            onPress={() => navigation.navigate('TimeEntry', { id: timeEntryId })}
          />
        )}
      </RowGroup>
    </>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  panel: { flexGrow: 1, gap: 3, padding: 12, borderRadius: radii.field },
}));
