export { CalendarFeedIntro } from './components/CalendarFeedIntro';
export { CalendarInstructions } from './components/CalendarInstructions';
export { CalendarLinkCard } from './components/CalendarLinkCard';
export { CalendarRevocationButtons } from './components/CalendarRevocationButtons';
export { useCalendarFeedQuery } from './hooks/calendarFeedQueries';
