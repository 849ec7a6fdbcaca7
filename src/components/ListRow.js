import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A row of a `RowGroup` or `CardList`. A pressable row without `trailing` or `value` shows a chevron.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.titleAccessory] Shown beside the title, such as a `StatusLabel`.
 * @param {string} [props.value] A figure at the end of the row.
 * @param {import('react').ReactNode} [props.trailing] Content at the end of the row that is not pressable.
 * @param {import('react').ReactNode} [props.action] A button beside the row, outside its pressable area.
 */
export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  value,
  trailing,
  action,
  onPress,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const hasValue = value !== undefined;

  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={styles.content} {...containerProps}>
        {leading}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" color={titleColor} numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {titleAccessory}
          </View>
          {Boolean(subtitle) && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {hasValue && (
          <AppText variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
        {onPress && !hasValue && !trailing && !action && <ChevronRight size={18} color={colors.textMuted} />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  value: { maxWidth: '55%' },
  action: { paddingRight: 14, paddingVertical: 8 },
});
