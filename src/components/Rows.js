import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

function wrapChildren(children, style) {
  return Children.toArray(children).map((child) => (
    <View key={child.key} style={style}>
      {child}
    </View>
  ));
}

/** Lays fields or tiles out in columns of equal width. */
export function Columns({ children }) {
  return <View style={styles.columns}>{wrapChildren(children, styles.column)}</View>;
}

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }) {
  return <View style={styles.buttonRow}>{wrapChildren(children, styles.button)}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, minWidth: 0 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
