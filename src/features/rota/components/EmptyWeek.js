import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, useRefreshControl } from '../../../components';
import { GUTTER } from '../../../theme';

/** An `EmptyState` that scrolls and has pull to refresh. */
export function EmptyWeek(emptyStateProps) {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
