import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 600;

/** For a button that another replaces when pressed, so that a double tap does not press both. */
export function usePressDebounce() {
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return undefined;
    const timeoutId = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [isDebouncing]);

  return { isDebouncing, startDebounce: () => setIsDebouncing(true) };
}
