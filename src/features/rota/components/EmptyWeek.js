import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, useRefreshControl } from '../../../components';

/** An `EmptyState` in the place of the grid, which scrolls and has pull to refresh. */
export function EmptyWeek(emptyStateProps) {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 16 } });
