import { PhotoScreen } from './PhotoScreen';

export const fileRoutes = [{ name: 'Photo', path: 'photos/:id', component: PhotoScreen }];
