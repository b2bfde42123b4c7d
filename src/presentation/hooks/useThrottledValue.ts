import { useEffect, useRef, useState } from 'react';

/** Follows `value` at most once per `intervalMs`, and always ends on its last state. */
export function useThrottledValue(value: number, intervalMs: number): number {
  const [throttledValue, setThrottledValue] = useState(value);
  const latestValue = useRef(value);
  const isStale = throttledValue !== value;

  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  useEffect(() => {
    if (!isStale) return;
    const timer = setInterval(() => setThrottledValue(latestValue.current), intervalMs);
    return () => clearInterval(timer);
  }, [isStale, intervalMs]);

  return throttledValue;
}
