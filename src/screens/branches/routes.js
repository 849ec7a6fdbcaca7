import { BranchesScreen } from './BranchesScreen';
import { BranchScreen } from './BranchScreen';
import { NewBranchScreen } from './NewBranchScreen';

const anyPermission = ['org.admin'];

export const branchRoutes = [
  { name: 'Branches', path: 'branches', component: BranchesScreen, anyPermission },
  { name: 'NewBranch', path: 'branches/new', component: NewBranchScreen, anyPermission },
  { name: 'Branch', path: 'branches/:id', component: BranchScreen, anyPermission },
];
