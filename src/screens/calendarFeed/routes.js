import { CalendarFeedScreen } from './CalendarFeedScreen';

export const calendarFeedRoutes = [
  { name: 'CalendarFeed', path: 'calendar-sync', component: CalendarFeedScreen },
];
