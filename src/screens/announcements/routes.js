import { AnnouncementsScreen } from './AnnouncementsScreen';
import { ReadReceiptsScreen } from './ReadReceiptsScreen';

export const announcementRoutes = [
  { name: 'Announcements', path: 'announcements', component: AnnouncementsScreen },
  {
    name: 'ReadReceipts',
    path: 'announcements/:id/receipts',
    component: ReadReceiptsScreen,
    anyPermission: ['rota.edit'],
  },
];
