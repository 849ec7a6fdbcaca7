import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, RowGroup, SectionHeader } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { formatDays } from '../lib/leaveFormats';

const COLLAPSED_ROW_COUNT = 7;

function describeCharge({ chargedDays, bankHoliday, isRostered }) {
  if (chargedDays > 0) return bankHoliday ?? (chargedDays < 1 ? 'Half day' : '');
  if (isRostered)
    return bankHoliday ? 'On the rota, but a bank holiday' : 'On the rota, but not a contract day';
  return bankHoliday ?? 'Not a working day';
}

function ChargeRow({ charge }) {
  const isCharged = charge.chargedDays > 0;
  const color = isCharged ? 'text' : 'textMuted';
  return (
    <View accessible style={styles.row}>
      <AppText color={color} style={styles.date}>
        {formatDate(charge.date)}
      </AppText>
      <AppText
        variant="caption"
        color={!isCharged && charge.isRostered ? 'warning' : 'textMuted'}
        style={styles.reason}
      >
        {describeCharge(charge)}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {charge.chargedDays}
      </AppText>
    </View>
  );
}

/** The days charged for each of `dates`, which add up to `days`. */
export function ChargeList({ dates, days }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDates = isExpanded ? dates : dates.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionHeader title="Days counted" detail={formatDays(days)} />
      <RowGroup>
        {visibleDates.map((charge) => (
          <ChargeRow key={charge.date} charge={charge} />
        ))}
        {visibleDates.length < dates.length && (
          <Button
            isCompact
            variant="text"
            label={`Show all ${dates.length} dates`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, paddingVertical: 10 },
  date: { minWidth: 88 },
  reason: { flex: 1 },
});
