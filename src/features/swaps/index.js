export { OpenShiftRow } from './components/OpenShiftRow';
export { ShiftSwapActions } from './components/ShiftSwapActions';
export { SwapButtons } from './components/SwapButtons';
export { SwapOptionRow } from './components/SwapOptionRow';
export { SwapPrompts } from './components/SwapPrompts';
export { SwapRequestSheet } from './components/SwapRequestSheet';
export { SwapRow } from './components/SwapRow';
export { SwapShiftRow } from './components/SwapShiftRow';
export { SwapTerms } from './components/SwapTerms';
export { SwapWarnings } from './components/SwapWarnings';
export {
  useApproveSwapMutation,
  useSwapOptionsQuery,
  useSwapOverviewQuery,
  useSwapQuery,
  useSwapsQuery,
} from './hooks/swapQueries';
export { describeSwapProgress } from './lib/swapFormats';
