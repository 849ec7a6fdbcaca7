export { ActionCard } from './components/ActionCard';
export { ApproveButton } from './components/ApproveButton';
export { useActionCountQuery, useActionsQuery } from './hooks/actionQueries';
export { ALL_FILTER, filterActions, listFilterOptions } from './lib/actionKinds';
