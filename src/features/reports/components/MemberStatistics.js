import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {
  AppText,
  Banner,
  Columns,
  getQueryStatus,
  Placeholder,
  QueryFallback,
  SectionHeader,
  StatTile,
} from '../../../components';
import { formatCount, formatDuration, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeOvertime } from '../../payRules';
import { useMemberStatisticsQuery } from '../hooks/reportQueries';

function StatisticTiles({ statistics }) {
  const { workedMinutes, sickDays, sicknessEpisodeCount, lateCount, lateMinutes } = statistics;
  const details = joinDetails(
    describeOvertime(statistics),
    sicknessEpisodeCount > 0 && formatCount(sicknessEpisodeCount, 'sick spell'),
    lateCount > 0 && `${formatDuration(lateMinutes)} late in all`,
  );
  return (
    <>
      <Columns>
        <StatTile icon={Clock} tone="info" value={formatHoursMinutes(workedMinutes)} label="Worked" />
        <StatTile
          icon={Thermometer}
          tone="brand"
          value={sickDays}
          label={sickDays === 1 ? 'Sick day' : 'Sick days'}
        />
        <StatTile
          icon={AlarmClock}
          tone="warning"
          value={lateCount}
          label={lateCount === 1 ? 'Late start' : 'Late starts'}
        />
      </Columns>
      {Boolean(details) && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
    </>
  );
}

/** A profile section with its own heading. */
export function MemberStatistics({ membershipId }) {
  const statisticsQuery = useMemberStatisticsQuery(membershipId);
  const status = getQueryStatus(statisticsQuery);

  return (
    <>
      <SectionHeader title="Last 12 months" />
      {status === 'ready' && <StatisticTiles statistics={statisticsQuery.data} />}
      {status === 'loading' && (
        <QueryFallback query={statisticsQuery} placeholder={<Placeholder height={106} />} />
      )}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message="These figures didn't load."
          actionLabel="Retry"
          onActionPress={() => statisticsQuery.refetch()}
        />
      )}
    </>
  );
}
