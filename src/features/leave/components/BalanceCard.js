import TreePalm from 'lucide-react-native/icons/tree-palm';
import { View } from 'react-native';
import { AppText, Card, IconTile, Touchable } from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';
import { formatDays, formatFigure } from '../lib/leaveFormats';

function RemainingDays({ balance: { remainingDays, allowanceDays } }) {
  const styles = useStyles();
  if (remainingDays === null) return <AppText variant="title">Allowance not set</AppText>;
  return (
    <View style={styles.figureLine}>
      <AppText variant="display" color={remainingDays < 0 ? 'danger' : 'text'}>
        {formatFigure(remainingDays)}
      </AppText>
      <AppText color="textMuted">{`of ${formatDays(allowanceDays)} left`}</AppText>
    </View>
  );
}

export function BalanceCard({ balance, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const usedParts = [
    { label: 'approved', days: balance.approvedDays, color: colors.progress },
    { label: 'pending', days: balance.pendingDays, color: colors.progressPending },
  ];
  const remainingPart = { label: 'left', days: balance.remainingDays, color: colors.surfaceMuted };
  const barParts = [...usedParts, remainingPart].filter(({ days }) => days > 0);

  return (
    <Touchable accessibilityHint="Shows how the balance is worked out" onPress={onPress}>
      <Card>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <AppText variant="caption" color="textMuted">
              Annual leave
            </AppText>
            <RemainingDays balance={balance} />
          </View>
          <IconTile icon={TreePalm} tone="teal" />
        </View>
        {balance.allowanceDays > 0 && (
          <View style={styles.bar}>
            {barParts.map(({ label, days, color }) => (
              <View key={label} style={[styles.barPart, { flexGrow: days, backgroundColor: color }]} />
            ))}
          </View>
        )}
        <View style={styles.legend}>
          {usedParts.map(({ label, days, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.legendDot, { backgroundColor: color }]} />
              <AppText variant="caption" color="textMuted">{`${days} ${label}`}</AppText>
            </View>
          ))}
          <AppText variant="captionStrong" color="brand" align="right" style={styles.link}>
            Details
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  barPart: { minWidth: 10, height: 10, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendDot: { width: 8, height: 8, borderRadius: radii.pill },
  link: { flexGrow: 1 },
}));
