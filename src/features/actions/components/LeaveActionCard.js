import { View } from 'react-native';
import { AppText, Card, MemberAvatar, StatusLabel } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { createStyleHook } from '../../../theme';
import { ActionRow } from './ActionRow';

/** A leave request with the effect of approving it. `children` are the decision buttons. */
export function LeaveActionCard({ item, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ActionRow
        item={item}
        leading={<MemberAvatar name={item.memberName} />}
        trailing={<StatusLabel tone="teal" label={formatCount(item.days, 'day')} />}
      />
      <View style={styles.body}>
        <View style={styles.summary}>
          <AppText variant="caption" color="textMuted">
            {item.summary}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  card: { padding: 0, paddingVertical: 4, gap: 2 },
  body: { gap: 12, paddingHorizontal: 14, paddingBottom: 10 },
  summary: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
