import { ShiftScreen } from './ShiftScreen';

export const myWeekRoutes = [{ name: 'Shift', path: 'shifts/:id', component: ShiftScreen }];
