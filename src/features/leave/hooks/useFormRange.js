import { useWatch } from 'react-hook-form';

/** Watches only the range fields of `form`, so that typing a note does not re-render the calendar. */
export function useFormRange({ control }) {
  const [startDate, endDate, halfStart, halfEnd] = useWatch({
    control,
    name: ['startDate', 'endDate', 'halfStart', 'halfEnd'],
  });
  return { startDate, endDate, halfStart, halfEnd };
}
