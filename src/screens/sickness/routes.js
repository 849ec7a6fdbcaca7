import { SicknessEpisodeScreen } from './SicknessEpisodeScreen';
import { TeamSicknessScreen } from './TeamSicknessScreen';

export const sicknessRoutes = [
  { name: 'TeamSickness', path: 'sickness', component: TeamSicknessScreen, anyPermission: ['staff.view'] },
  { name: 'SicknessEpisode', path: 'sickness/:id', component: SicknessEpisodeScreen },
];
