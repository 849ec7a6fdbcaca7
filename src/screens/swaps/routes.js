import { SwapPickerScreen } from './SwapPickerScreen';
import { SwapScreen } from './SwapScreen';
import { SwapsScreen } from './SwapsScreen';

export const swapRoutes = [
  { name: 'Swaps', path: 'swaps', component: SwapsScreen },
  { name: 'Swap', path: 'swaps/:id', component: SwapScreen },
  { name: 'SwapPicker', path: 'shifts/:shiftId/swap', component: SwapPickerScreen },
];
