import { View } from 'react-native';
import { AppText, Card, SectionHeader } from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { createStyleHook, useTheme } from '../../../theme';

function describeDifference(differenceMinutes) {
  if (differenceMinutes === 0) return 'On plan';
  return `${formatHoursMinutes(Math.abs(differenceMinutes))} ${differenceMinutes > 0 ? 'over' : 'under'}`;
}

export function PlanComparison({ totals: { plannedMinutes, workedMinutes } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxMinutes = Math.max(plannedMinutes, workedMinutes);

  const renderBar = (label, minutes, backgroundColor) => (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{formatHoursMinutes(minutes)}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${(minutes / maxMinutes) * 100}%`, backgroundColor }]} />
      </View>
    </View>
  );

  return (
    <>
      <SectionHeader
        title="Planned against worked"
        detail={describeDifference(workedMinutes - plannedMinutes)}
      />
      <Card>
        {renderBar('Planned on the rota', plannedMinutes, colors.controlBorder)}
        {renderBar('Worked', workedMinutes, colors.chartRegular)}
      </Card>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  bar: { gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
