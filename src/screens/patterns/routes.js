import { NewPatternScreen } from './NewPatternScreen';
import { PatternScreen } from './PatternScreen';
import { PatternsScreen } from './PatternsScreen';

const anyPermission = ['rota.edit'];

export const patternRoutes = [
  { name: 'Patterns', path: 'patterns', component: PatternsScreen, anyPermission },
  { name: 'NewPattern', path: 'patterns/new', component: NewPatternScreen, anyPermission },
  { name: 'Pattern', path: 'patterns/:id', component: PatternScreen, anyPermission },
];
