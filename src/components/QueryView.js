import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/ApiError';
import { useIsOnline } from '../api/connectivity';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListPlaceholder } from './Placeholder';

/** Cached data stays visible through a connection failure, but not after the server has refused the request. */
export function getQueryStatus({ data, error }) {
  if (error && (data === undefined || !error.isRetryable)) return 'failed';
  return data === undefined ? 'loading' : 'ready';
}

function describeError(error, isOnline) {
  const message = getErrorMessage(error);
  if (error.code === 'offline' || (!isOnline && error.isRetryable))
    return {
      icon: CloudOff,
      tone: 'info',
      title: 'Not saved on this phone',
      message: 'This will load when you reconnect.',
    };
  if (error.status === 403) return { icon: Lock, tone: 'neutral', title: 'No access', message };
  if (error.code === 'not_found') return { icon: SearchX, tone: 'neutral', title: 'No longer here', message };
  return { icon: CircleAlert, tone: 'danger', title: "This didn't load", message };
}

/** The loading or error state of a query that has nothing to show. */
export function QueryFallback({ query, placeholder = <ListPlaceholder /> }) {
  const isOnline = useIsOnline();
  if (getQueryStatus(query) === 'loading') {
    return (
      <View accessible aria-busy aria-label="Loading" style={styles.placeholder}>
        {placeholder}
      </View>
    );
  }
  return (
    <EmptyState {...describeError(query.error, isOnline)}>
      <Button
        variant="secondary"
        label="Retry"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

/** Says that the data on screen may be stale. While offline, `Screen` says so instead. */
export function RefetchErrorBanner({ query, style }) {
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.isFetching || getQueryStatus(query) !== 'ready') return null;
  return (
    <Banner
      tone="warning"
      title="Couldn't refresh."
      message="This may be out of date."
      actionLabel="Retry"
      onActionPress={() => query.refetch()}
      style={style}
    />
  );
}

/** Renders `children(data)`, or the query's loading or error state, or `empty` for an empty array. */
export function QueryView({ query, placeholder, empty, children }) {
  if (getQueryStatus(query) !== 'ready') return <QueryFallback query={query} placeholder={placeholder} />;
  return (
    <>
      <RefetchErrorBanner query={query} />
      {empty && query.data.length === 0 ? empty : children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: 12 } });
