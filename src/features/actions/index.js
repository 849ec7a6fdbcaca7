export { ActionRow } from './components/ActionRow';
export { ApproveButton } from './components/ApproveButton';
export { LeaveActionCard } from './components/LeaveActionCard';
export { useActionCountQuery, useActionsQuery } from './hooks/actionQueries';
export { ALL_FILTER, filterActions, listFilterOptions } from './lib/actionKinds';
export { groupActions } from './lib/groupActions';
