import { useEffect, useState } from 'react';

/**
 * Returns `value` one event-loop turn late, so that an input updates before the list it filters.
 * `useDeferredValue` cannot be used for a FlashList's data: FlashList mutates its state while it
 * renders, so an interrupted render passes `renderItem` an undefined item.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}
