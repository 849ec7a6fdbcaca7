import { GetStartedScreen } from './GetStartedScreen';

export const organisationRoutes = [
  { name: 'GetStarted', path: 'get-started', component: GetStartedScreen, stages: ['noMembership'] },
];
