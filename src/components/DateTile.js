import { StyleSheet, View } from 'react-native';
import { formatDateAs } from '../lib/dates';
import { AppText } from './AppText';

/** The day of the month under its weekday, or under its month with `showsMonth`. */
export function DateTile({ date, showsMonth = false }) {
  return (
    <View style={styles.tile}>
      <AppText variant="smallStrong" color="textMuted">
        {formatDateAs(date, showsMonth ? 'MMM' : 'ddd').toUpperCase()}
      </AppText>
      <AppText variant="heading">{formatDateAs(date, 'D')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 40, alignItems: 'center' } });
