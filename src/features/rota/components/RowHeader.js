import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { getRowHeight, NAME_COLUMN_WIDTH } from '../lib/gridLayout';
import { GridText } from './GridText';

export function RowHeader({ name, title, surname, detail, accessibleDetail = detail, isOvertime }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleDetail ? `${name}, ${accessibleDetail}` : name}
      style={styles.header}
    >
      <GridText variant="captionStrong">{title}</GridText>
      {Boolean(surname) && <GridText variant="smallStrong">{surname}</GridText>}
      {Boolean(detail) && (
        <View style={[styles.detail, isOvertime && styles.overtimeBadge]}>
          <GridText
            adjustsFontSizeToFit
            variant={isOvertime ? 'smallBold' : 'small'}
            color={isOvertime ? 'warning' : 'textMuted'}
          >
            {detail}
          </GridText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ tones, radii }) => ({
  header: { width: NAME_COLUMN_WIDTH, maxHeight: getRowHeight(1), justifyContent: 'center', paddingLeft: 8 },
  detail: { paddingVertical: 1 },
  overtimeBadge: {
    alignSelf: 'flex-start',
    marginLeft: -5,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.fill,
  },
}));
