import { StyleSheet } from 'react-native';
import { Button, getQueryStatus, QueryFallback, RefetchErrorBanner, Screen, TopBar } from '../../components';
import { GridPlaceholder, PeriodControls } from '../../features/rota';
import { GUTTER } from '../../theme';

/** The pickers and query states around `children(rotaWeek)`. `actions` are the top bar's buttons. */
export function RotaFrame({ branchPicker, period, rotaQuery, actions, children }) {
  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Rota" {...branchPicker.topBarProps}>
          {!period.includesToday && (
            <Button
              isCompact
              variant="tinted"
              label="Today"
              onPress={() => period.setPeriod({ date: undefined })}
            />
          )}
          {actions}
        </TopBar>
      }
    >
      <RefetchErrorBanner query={rotaQuery} style={styles.banner} />
      <PeriodControls period={period} />
      {getQueryStatus(rotaQuery) === 'ready' ? (
        children(rotaQuery.data)
      ) : (
        <QueryFallback query={rotaQuery} placeholder={<GridPlaceholder />} />
      )}
      {branchPicker.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 8 } });
