import { View } from 'react-native';
import { AppText } from '../../../components';
import { createStyleHook } from '../../../theme';

export function ChecklistProgress({ checklist }) {
  const styles = useStyles();
  if (checklist.length === 0) return null;

  const doneCount = checklist.filter((item) => item.done).length;
  return (
    <View style={styles.line}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * doneCount) / checklist.length}%` }]} />
      </View>
      <AppText variant="labelStrong" color="textMuted">{`${doneCount} of ${checklist.length}`}</AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.progress },
}));
