import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import Store from 'lucide-react-native/icons/store';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { View } from 'react-native';
import { createStyleHook, getCoolTone, useTheme } from '../../../theme';
import { TILE_HEIGHT } from '../lib/gridLayout';
import { needsCover } from '../lib/shiftStates';
import { GridText } from './GridText';

const MARKER_ICONS = {
  leave: TreePalm,
  sickness: Thermometer,
  away: CalendarOff,
  otherBranch: Store,
  unavailable: Ban,
};

export function ShiftTile({ shift }) {
  const styles = useStyles();
  const tone = needsCover(shift) ? 'danger' : getCoolTone(shift.label);
  const { fill, foreground } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: fill, borderColor: foreground },
        shift.state === 'draft' && styles.draft,
      ]}
    >
      {shift.endTime < shift.startTime && !shift.absenceLabel && (
        <View style={styles.overnightIcon}>
          <Moon size={9} strokeWidth={3} color={foreground} />
        </View>
      )}
      <GridText adjustsFontSizeToFit variant="smallBold" color={tone}>
        {shift.startTime}
      </GridText>
      <GridText color={tone}>{shift.endTime}</GridText>
      {shift.absenceLabel && (
        <GridText variant="smallBold" color={tone}>
          {shift.absenceLabel}
        </GridText>
      )}
      {shift.hasUnavailability && !shift.absenceLabel && (
        <View style={styles.unavailabilityIcon}>
          <Ban size={9} strokeWidth={3} color={foreground} />
        </View>
      )}
      {Boolean(shift.note) && <View style={[styles.noteDot, { backgroundColor: foreground }]} />}
    </View>
  );
}

/** An absence, a shift at another branch, or a time when the member cannot work. */
export function MarkerTile({ marker }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = MARKER_ICONS[marker.kind];

  return (
    <View style={[styles.tile, marker.kind === 'unavailable' ? styles.unavailable : styles.marker]}>
      <Icon size={14} color={colors.textMuted} />
      {marker.lines.map((line, lineIndex) => (
        <GridText key={lineIndex} color="textMuted">
          {line}
        </GridText>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  tile: { height: TILE_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radii.shift },
  draft: { borderWidth: 1, borderStyle: 'dashed', backgroundColor: colors.surface },
  overnightIcon: { position: 'absolute', top: 2 },
  unavailabilityIcon: { position: 'absolute', bottom: 2 },
  noteDot: { position: 'absolute', top: 4, right: 5, width: 4, height: 4, borderRadius: radii.pill },
  marker: { backgroundColor: colors.surfaceMuted },
  unavailable: { backgroundColor: colors.background },
}));
