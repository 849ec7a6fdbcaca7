import { CoverRulesScreen } from './CoverRulesScreen';
import { FindCoverScreen } from './FindCoverScreen';

const anyPermission = ['rota.edit'];

export const coverRoutes = [
  { name: 'FindCover', path: 'find-cover', component: FindCoverScreen, anyPermission },
  { name: 'CoverRules', path: 'cover-rules', component: CoverRulesScreen, anyPermission },
];
