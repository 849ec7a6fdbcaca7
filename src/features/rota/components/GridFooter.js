import { StyleSheet, View } from 'react-native';
import { AppText, StatusLabel } from '../../../components';
import { getCoolTone, GUTTER } from '../../../theme';
import { needsCover } from '../lib/shiftStates';

/** `summary`, followed by the legend for the tones of `shifts`. */
export function GridFooter({ shifts, canEdit, summary }) {
  const roleLabels = [...new Set(shifts.map((shift) => shift.label))].filter(Boolean).sort();

  return (
    <View style={styles.footer}>
      {summary}
      <View aria-hidden style={styles.legend}>
        {roleLabels.map((label) => (
          <StatusLabel key={label} label={label} tone={getCoolTone(label)} />
        ))}
        {shifts.some(needsCover) && <StatusLabel label="Needs cover" tone="danger" />}
      </View>
      {canEdit && (
        <AppText variant="label" color="textMuted" align="center">
          Tap a space to add a shift, or hold a shift to move it. Dashed shifts aren't published yet.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 10, padding: GUTTER },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
});
