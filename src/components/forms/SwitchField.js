import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '../../theme';
import { ListRow } from '../ListRow';

const THUMB_TRAVEL = 20;

// The row is the control, so a native switch here would be a second target for touch and screen readers.
function SwitchIndicator({ isOn, isDisabled }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A row of a `RowGroup` that toggles when any part of it is pressed. */
export function SwitchRow({ label, hint, value, onChange, isDisabled = false, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} isDisabled={isDisabled} />}
      {...rowProps}
    />
  );
}

export function SwitchField({ control, name, hint, ...rowProps }) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      hint={error?.message ?? hint}
      subtitleColor={error && 'danger'}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onHero },
}));
