import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { IconButton, Placeholder, Screen, TopBar } from '../../components';
import { ClockCard, ConnectionBanner, FailedEntries, TodayTimeline, useClock } from '../../features/clock';
import { useProfile } from '../../features/session';

export function ClockScreen({ navigation }) {
  const { organisation } = useProfile();
  const clock = useClock();

  return (
    <Screen
      isRefreshable
      showsOfflineNotice={false}
      topBar={
        <TopBar title="Clock" subtitle={(clock.findBranch(clock.branchId) ?? organisation).name}>
          <IconButton
            icon={History}
            label="My timesheet"
            onPress={() => navigation.navigate('OwnTimesheet')}
          />
        </TopBar>
      }
    >
      {clock.isLoading ? (
        <View accessible aria-busy aria-label="Loading">
          <Placeholder height={348} />
        </View>
      ) : (
        <>
          <ClockCard clock={clock} />
          <ConnectionBanner query={clock.query} />
          <FailedEntries />
          <TodayTimeline clock={clock} />
        </>
      )}
    </Screen>
  );
}
