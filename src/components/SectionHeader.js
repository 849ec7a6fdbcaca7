import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A heading with an optional `detail` text or `actionLabel` link at its end. */
export function SectionHeader({ title, detail, actionLabel, onActionPress }) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
      {Boolean(actionLabel) && (
        <Touchable onPress={onActionPress} style={styles.action}>
          <AppText variant="bodyStrong" color="brand">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 6 },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -11,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
