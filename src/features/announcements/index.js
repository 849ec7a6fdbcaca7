export { AnnouncementCard } from './components/AnnouncementCard';
export { AnnouncementSheet } from './components/AnnouncementSheet';
export { useAnnouncementsQuery, useReadReceiptsQuery } from './hooks/announcementQueries';
export { useReadTracking } from './hooks/useReadTracking';
