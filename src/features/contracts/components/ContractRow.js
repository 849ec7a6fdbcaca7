import { View } from 'react-native';
import { AppText, ListRow, StatusLabel } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { formatMoney } from '../../../lib/numberFormats';
import { formatWeekdays } from '../../../lib/weekdayFormats';
import { joinDetails } from '../../../lib/textFormats';
import { createStyleHook } from '../../../theme';
import { useProfile } from '../../session';

const LABELS_BY_STATUS = {
  current: { label: 'Current', tone: 'success' },
  future: { label: 'Upcoming', tone: 'info' },
};

function listFigures({ hoursPerWeek, annualLeaveDays, hourlyRate }, currency) {
  const figures = [
    { value: `${hoursPerWeek} h`, unit: 'a week' },
    { value: annualLeaveDays, unit: 'leave days' },
  ];
  // The server omits the rate for a user who may not see it.
  if (hourlyRate === undefined) return figures;
  return [
    ...figures,
    hourlyRate === null
      ? { value: 'No rate', unit: 'set' }
      : { value: formatMoney(hourlyRate, currency), unit: 'an hour' },
  ];
}

/** One contract version. The current one shows its figures as tiles. */
export function ContractRow({ contract, onPress }) {
  const styles = useStyles();
  const figures = listFigures(contract, useProfile().organisation.currency);
  const isCurrent = contract.status === 'current';
  const statusLabel = LABELS_BY_STATUS[contract.status];
  const daysText = joinDetails(
    formatWeekdays(contract.workingWeekdays),
    contract.worksBankHolidays && 'Works bank holidays',
  );
  const figuresText = joinDetails(...figures.map(({ value, unit }) => `${value} ${unit}`));

  return (
    <View>
      <ListRow
        title={`From ${formatDateWithYear(contract.startDate)}`}
        titleAccessory={statusLabel && <StatusLabel {...statusLabel} />}
        subtitle={isCurrent ? daysText : `${daysText}\n${figuresText}`}
        onPress={onPress}
      />
      {isCurrent && (
        <View style={styles.figures}>
          {figures.map(({ value, unit }) => (
            <View key={unit} accessible style={styles.figure}>
              <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </AppText>
              <AppText variant="label" color="textMuted">
                {unit}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  figures: { flexDirection: 'row', gap: 8, paddingHorizontal: 14, paddingBottom: 14 },
  figure: { flex: 1, padding: 10, borderRadius: radii.tile, backgroundColor: colors.background },
}));
