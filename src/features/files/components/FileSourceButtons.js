import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { ActivityIndicator, View } from 'react-native';
import { AppText, IconTile, Touchable } from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: Camera, tone: 'brand' },
  { source: 'library', label: 'Choose photo', icon: Images, tone: 'info' },
  { source: 'documents', label: 'Choose file', icon: Paperclip, tone: 'violet' },
];

export function FileSourceButtons({ isLoading, isInvalid, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.outline, isInvalid && styles.invalid]}>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        SOURCES.map(({ source, label, icon, tone }) => (
          <Touchable key={source} onPress={() => onSelect(source)} style={styles.button}>
            <IconTile icon={icon} tone={tone} size={48} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Touchable>
        ))
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  outline: {
    minHeight: 112,
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.danger.foreground },
  button: { flex: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 18 },
}));
