import { Banner, ListRow, RowGroup, SectionHeader } from '../../../components';

export function CalendarInstructions() {
  return (
    <>
      <SectionHeader title="Where to paste it" />
      <RowGroup>
        <ListRow title="Apple Calendar" subtitle="Calendars › Add Calendar › Add Subscription Calendar" />
        <ListRow title="Google Calendar" subtitle="On a computer: Other calendars › From URL" />
        <ListRow title="Outlook" subtitle="Add calendar › Subscribe from web" />
      </RowGroup>
      <Banner message="Calendars can take several hours to pick up a change. Rotaloom always has the latest rota." />
    </>
  );
}
