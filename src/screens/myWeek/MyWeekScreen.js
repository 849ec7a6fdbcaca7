import { Columns, ListPlaceholder, Placeholder, QueryView, Screen, TopBar } from '../../components';
import { ClockButtons, UnsentEventsBanner, useClock } from '../../features/clock';
import {
  DueTasks,
  LatestAnnouncement,
  NextShiftHero,
  OwnShiftWeeks,
  SetupChecklist,
  SummaryTiles,
  useMyWeekQuery,
} from '../../features/myWeek';
import { InboxButton } from '../../features/notifications';
import { useCurrentTime, useProfile } from '../../features/session';
import { SwapPrompts } from '../../features/swaps';
import { formatLongDate } from '../../lib/dateFormats';
import { getFirstName } from '../../lib/textFormats';

function getGreeting(time) {
  if (time < '12:00') return 'Morning';
  return time < '18:00' ? 'Afternoon' : 'Evening';
}

function GreetingBar() {
  const { membership } = useProfile();
  const { date, time } = useCurrentTime();
  return (
    <TopBar title={`${getGreeting(time)}, ${getFirstName(membership.name)}`} subtitle={formatLongDate(date)}>
      <InboxButton />
    </TopBar>
  );
}

function MyWeekPlaceholder() {
  return (
    <>
      <Columns>
        <Placeholder height={106} />
        <Placeholder height={106} />
        <Placeholder height={106} />
      </Columns>
      <Placeholder width="35%" height={22} />
      <ListPlaceholder rowCount={4} />
    </>
  );
}

export function MyWeekScreen() {
  const myWeekQuery = useMyWeekQuery();
  const clock = useClock();

  return (
    <Screen isRefreshable showsOfflineNotice={clock.waitingCount === 0} topBar={<GreetingBar />}>
      <NextShiftHero shifts={myWeekQuery.data?.shifts} clock={clock}>
        <ClockButtons isOnHero />
      </NextShiftHero>
      <UnsentEventsBanner />
      <QueryView query={myWeekQuery} placeholder={<MyWeekPlaceholder />}>
        {(myWeek) => (
          <>
            <SummaryTiles myWeek={myWeek} />
            {myWeek.setupProgress && <SetupChecklist progress={myWeek.setupProgress} />}
            <OwnShiftWeeks shifts={myWeek.shifts}>
              <SwapPrompts />
              <DueTasks tasks={myWeek.tasksDueToday} />
              <LatestAnnouncement announcement={myWeek.announcements.latest} />
            </OwnShiftWeeks>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
