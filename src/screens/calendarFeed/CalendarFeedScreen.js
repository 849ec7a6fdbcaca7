import { Placeholder, QueryView, Screen, TopBar } from '../../components';
import {
  CalendarFeedIntro,
  CalendarInstructions,
  CalendarLinkCard,
  CalendarRevocationButtons,
  useCalendarFeedQuery,
} from '../../features/calendarFeed';

function renderFeed({ path }) {
  if (!path) return <CalendarFeedIntro />;
  return (
    <>
      <CalendarLinkCard path={path} />
      <CalendarInstructions />
      <CalendarRevocationButtons />
    </>
  );
}

export function CalendarFeedScreen() {
  const feedQuery = useCalendarFeedQuery();

  return (
    <Screen isRefreshable topBar={<TopBar title="Calendar sync" />}>
      <QueryView query={feedQuery} placeholder={<Placeholder height={220} />}>
        {renderFeed}
      </QueryView>
    </Screen>
  );
}
