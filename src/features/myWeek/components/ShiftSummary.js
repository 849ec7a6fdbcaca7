import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet } from 'react-native';
import { AppText, Banner, Card, Columns, HeroCard, StatTile } from '../../../components';
import { formatLongDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration, formatHours } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describePreviousTimes } from '../lib/shiftTexts';
import { HeroTexts } from './HeroTexts';

export function ShiftSummary({ shift }) {
  return (
    <>
      <HeroCard>
        <HeroTexts
          caption={joinDetails(formatLongDate(shift.date), shift.endTime < shift.startTime && 'overnight')}
          headline={formatTimeRange(shift)}
          detail={joinDetails(shift.label, shift.branchName)}
        />
      </HeroCard>
      {shift.previousTimes && <Banner title="Changed." message={`${describePreviousTimes(shift)}.`} />}
      <Columns>
        <StatTile icon={Clock} tone="info" value={formatHours(shift.minutes)} label="Working time" />
        <StatTile
          icon={Coffee}
          tone="teal"
          value={shift.breakMin > 0 ? formatDuration(shift.breakMin) : 'None'}
          label="Break"
        />
      </Columns>
      {shift.note !== '' && (
        <Card style={styles.note}>
          <AppText variant="caption" color="textMuted">
            Note
          </AppText>
          <AppText selectable>{shift.note}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { gap: 2 } });
