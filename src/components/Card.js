import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

export function RowDivider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between them. `CardList` is its virtualised form. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
