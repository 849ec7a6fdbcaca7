import { useLinkTo } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, Card, IconTile, ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { createStyleHook } from '../../../theme';
import { ACTION_KINDS } from '../lib/actionKinds';

/** Opens `item` when pressed. `action` is a button beside the row, and `children` are buttons below it. */
export function ActionCard({ item, action, children }) {
  const styles = useStyles();
  const openPath = useLinkTo();
  const { icon, tone } = ACTION_KINDS[item.kind];

  return (
    <Card style={styles.card}>
      <ListRow
        title={item.title}
        subtitle={item.detail}
        leading={
          item.title === item.memberName ? (
            <MemberAvatar name={item.memberName} />
          ) : (
            <IconTile icon={icon} tone={tone} />
          )
        }
        trailing={
          item.days !== undefined && <StatusLabel tone={tone} label={formatCount(item.days, 'day')} />
        }
        action={action}
        onPress={() => openPath(item.path)}
      />
      {children && (
        <View style={styles.body}>
          <View style={styles.summary}>
            <AppText variant="caption" color="textMuted">
              {item.summary}
            </AppText>
          </View>
          {children}
        </View>
      )}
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
