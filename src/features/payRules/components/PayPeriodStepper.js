import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../../components';
import { addDays, formatDateAs } from '../../../lib/dates';
import { GUTTER } from '../../../theme';
import { useToday } from '../../session';
import { formatPayPeriod } from '../lib/payFormats';

/** Renders under a `TopBar`, and steps the screen's `date` route parameter. `period` is undefined until it loads. */
export function PayPeriodStepper({ period }) {
  const navigation = useNavigation();
  const today = useToday();
  const date = useRoute().params?.date ?? today;
  const { startDate = date, endDate = date } = period ?? {};

  return (
    <View style={styles.container}>
      <PeriodStepper
        unit="pay period"
        label={period ? formatPayPeriod(period) : formatDateAs(date, 'MMMM YYYY')}
        onPrevious={() => navigation.setParams({ date: addDays(startDate, -1) })}
        onNext={endDate < today ? () => navigation.setParams({ date: addDays(endDate, 1) }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: -8, paddingHorizontal: GUTTER } });
