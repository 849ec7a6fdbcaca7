import { StyleSheet, View } from 'react-native';
import { AppText, Card, MemberAvatar, StatusLabel } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';

/** The top card of an entry or amendment `record`: who, when and where, above `children`. */
export function SummaryCard({ record, date, statusProps, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.member}>
          <MemberAvatar name={record.memberName} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{record.memberName}</AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails(formatDate(date), record.branchName)}
            </AppText>
          </View>
        </View>
        <StatusLabel {...statusProps} />
      </View>
      {children}
    </Card>
  );
}

/** A large figure with its `label`. `children` are labels at the end of the line. */
export function SummaryFigure({ value, label, children }) {
  return (
    <View style={styles.figureLine}>
      <View style={styles.figure}>
        <AppText variant="display">{value}</AppText>
        <AppText color="textMuted">{label}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 10, columnGap: 4 },
  member: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flexShrink: 1 },
  figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
