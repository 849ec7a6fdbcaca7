import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, Columns, HeroCard, StatTile } from '../../../components';
import { formatLongDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration, formatHours } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describePreviousTimes } from '../lib/shiftTexts';

export function ShiftSummary({ shift }) {
  return (
    <>
      <HeroCard>
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="onHero">
            {joinDetails(formatLongDate(shift.date), shift.endTime < shift.startTime && 'overnight')}
          </AppText>
          <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
            {formatTimeRange(shift)}
          </AppText>
          <AppText color="onHero" style={styles.detail}>
            {joinDetails(shift.label, shift.branchName)}
          </AppText>
        </View>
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
        <Card style={styles.texts}>
          <AppText variant="caption" color="textMuted">
            Note
          </AppText>
          <AppText selectable>{shift.note}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 }, detail: { maxWidth: '70%' } });
