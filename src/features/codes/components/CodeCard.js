import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';
import { formatCode } from '../lib/codeFormats';

/** Shows `code` in large type, under a QR code when it has a `link`. */
export function CodeCard({ code, link, caption }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.card}>
      {link && (
        <View accessible role="img" aria-label="QR code to scan with a phone's camera" style={styles.qrCode}>
          <QRCode value={link} size={164} color={colors.qrForeground} backgroundColor={colors.qrBackground} />
        </View>
      )}
      <AppText selectable variant="display" maxFontSizeMultiplier={1.1} style={styles.code}>
        {formatCode(code)}
      </AppText>
      <AppText variant="caption" color="brand" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, shadows }) => ({
  card: {
    alignItems: 'center',
    gap: 2,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: tones.brand.fill,
  },
  qrCode: {
    marginBottom: 12,
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
    boxShadow: shadows.card,
  },
  code: { letterSpacing: 2 },
}));
