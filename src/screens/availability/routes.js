import { AvailabilityScreen } from './AvailabilityScreen';

export const availabilityRoutes = [
  { name: 'Availability', path: 'availability', component: AvailabilityScreen },
];
