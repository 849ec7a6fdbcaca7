import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[], value: string, onChange: Function }} props */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
