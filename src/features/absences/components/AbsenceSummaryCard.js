import { StyleSheet, View } from 'react-native';
import { AppText, Card, MemberAvatar, StatusLabel } from '../../../components';

/** The first card of a leave request or a sickness episode. `statusLabel` holds `StatusLabel` props. */
export function AbsenceSummaryCard({ memberName, kindText, statusLabel, datesText, detailText, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <MemberAvatar name={memberName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{memberName}</AppText>
          <AppText variant="caption" color="textMuted">
            {kindText}
          </AppText>
        </View>
        <StatusLabel {...statusLabel} />
      </View>
      <View>
        <AppText variant="title">{datesText}</AppText>
        <AppText color="textMuted">{detailText}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
