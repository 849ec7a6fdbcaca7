import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../../theme';

/** The indicator of a check box. The control that holds it announces the state. */
export function TickMark({ isTicked }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, isTicked && styles.ticked]}>
      {isTicked && <Check size={16} strokeWidth={3} color={colors.surface} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  ticked: { borderColor: tones.success.foreground, backgroundColor: tones.success.foreground },
}));
