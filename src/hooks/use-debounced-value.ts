import { useEffect, useState } from 'react';

/** Returns the debounced value, and a function that ends the wait at once. */
export function useDebouncedValue(value: string, delayMilliseconds: number): [string, () => void] {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timeoutId);
  }, [value, delayMilliseconds]);
  return [debouncedValue, () => setDebouncedValue(value)];
}
