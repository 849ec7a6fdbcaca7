import { View } from 'react-native';
import { createStyleHook, useTheme } from '../theme';
import { AppText } from './AppText';

export function StatusLabel({ label, tone = 'neutral', icon: Icon }) {
  const styles = useStyles();
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.label, { backgroundColor: fill }]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={foreground} />}
      <AppText variant="labelStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
}));
