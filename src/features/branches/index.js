export { BranchForm } from './components/BranchForm';
export { BranchPositionFields } from './components/BranchPositionFields';
export { MinCoverSheet } from './components/MinCoverSheet';
export { useBranchesQuery } from './hooks/branchQueries';
export { useBranchOptions } from './hooks/useBranchOptions';
export { useBranchPicker } from './hooks/useBranchPicker';
